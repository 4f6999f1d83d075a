import { z } from "zod"

import { createFakeServices } from "@dev/fakes/services"

import { getStorageFaultStore } from "../fault-store"
import { createTable } from "../table"

function createCounterTable() {
  const services = createFakeServices()
  const table = createTable(services, { name: "counters", version: 1, schema: z.int() })
  return { services, storage: services.keyValueStorage, table }
}

it("stores a value with its format version", async () => {
  const { storage, table } = createCounterTable()

  await table.updateValue("a", () => 7)

  expect(await storage.getItem("counters/a")).toBe('{"version":1,"value":7}')
})

it("applies overlapping updates one after the other", async () => {
  const { table } = createCounterTable()

  await Promise.all([1, 2, 3].map((step) => table.updateValue("a", (count = 0) => count + step)))

  expect(await table.readValue("a")).toBe(6)
})

it("deletes a value when the update returns undefined", async () => {
  const { table } = createCounterTable()
  await table.updateValue("a", () => 7)

  await table.updateValue("a", () => undefined)

  expect(await table.listIds()).toEqual([])
})

it("keeps the stored value when the new one fails the schema", async () => {
  const { table } = createCounterTable()
  await table.updateValue("a", () => 7)

  await expect(table.updateValue("a", () => NaN)).rejects.toThrow("NaN")

  expect(await table.readValue("a")).toBe(7)
})

describe.each([
  ["truncated JSON", '{"version":1,"val'],
  ["a later version", '{"version":2,"value":7}'],
  ["a value outside the schema", '{"version":1,"value":"seven"}'],
])("with %s in storage", (_description, unreadableText) => {
  async function createCorruptTable() {
    const context = createCounterTable()
    await context.storage.setItem("counters/a", unreadableText)
    return context
  }

  it("reports the key", async () => {
    const { services, table } = await createCorruptTable()

    await table.readAllValues()

    expect(getStorageFaultStore(services).getState().unreadableKeys).toEqual(["counters/a"])
  })

  it("never overwrites it", async () => {
    const { storage, table } = await createCorruptTable()

    await table.updateValue("a", () => 1)

    expect(await storage.getItem("counters/a")).toBe(unreadableText)
  })

  it("still saves a new value for the same id", async () => {
    const { table } = await createCorruptTable()

    await table.updateValue("a", () => 1)

    expect(await table.readAllValues()).toEqual([1])
  })
})
