import { z } from "zod"

import type { Services } from "@/services/services"

import type { StoredFormat } from "./stored-format"
import { createTable } from "./table"

/** Records partitioned by calendar month, so that a write costs the same at any history length. */
export interface MonthlyCollection<Item> {
  /** `month` has the form "2027-01". */
  readMonth: (month: string) => Promise<Item[]>
  readAllItems: () => Promise<Item[]>
  /** Checks and returns only the fields in `fieldSchema`, which is faster on a long history. */
  readAllFields: <Fields extends Partial<Item>>(fieldSchema: z.ZodType<Fields>) => Promise<Fields[]>
  /** Adds `item`, or replaces the one with its id. */
  saveItem: (item: Item) => Promise<void>
  deleteItem: (item: Item) => Promise<void>
}

interface DatedItem {
  id: string
  /** The calendar date where the user was, in the form "2027-01-08". */
  localDate: string
}

/** "2027-01-08" gives "2027-01". */
export function getMonthKey(localDate: string): string {
  return localDate.slice(0, "yyyy-MM".length)
}

export function createMonthlyCollection<Item extends DatedItem>(
  services: Services,
  itemFormat: StoredFormat<Item>
): MonthlyCollection<Item> {
  const table = createTable(services, { ...itemFormat, schema: z.array(itemFormat.schema) })

  function replaceItem({ id, localDate }: Item, replacements: Item[]): Promise<void> {
    return table.updateValue(getMonthKey(localDate), (items = []) => [
      ...items.filter((item) => item.id !== id),
      ...replacements,
    ])
  }

  return {
    readMonth: async (month) => (await table.readValue(month)) ?? [],
    readAllItems: async () => (await table.readAllValues()).flat(),
    readAllFields: async (fieldSchema) => {
      const fieldTable = createTable(services, { ...itemFormat, schema: z.array(fieldSchema) })
      return (await fieldTable.readAllValues()).flat()
    },
    saveItem: (item) => replaceItem(item, [item]),
    deleteItem: (item) => replaceItem(item, []),
  }
}
