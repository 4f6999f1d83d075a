import { createSerialQueue } from "@/lib/serial-queue"
import type { Services } from "@/services/services"

import { getStorageFaultStore } from "./fault-store"
import { decodeValue, encodeValue, type StoredFormat } from "./stored-format"

/** The stored values of one format, each under the key `<format.name>/<id>`. */
export interface Table<Value> {
  /** Lists every stored id, including those whose value is unreadable. */
  listIds: () => Promise<string[]>
  readValue: (id: string) => Promise<Value | undefined>
  readAllValues: () => Promise<Value[]>
  /** Replaces the value with the result of `update`; undefined deletes it. */
  updateValue: (
    id: string,
    update: (current: Value | undefined) => Value | undefined
  ) => Promise<void>
}

/** An unreadable value keeps its key, and its id continues under that key plus this suffix. */
const SUCCESSOR_SUFFIX = "+"

/** Create one table per format: its operations run one at a time, in the order of the calls. */
export function createTable<Value>(services: Services, format: StoredFormat<Value>): Table<Value> {
  const storage = services.keyValueStorage
  const keyPrefix = `${format.name}/`
  const enqueueTask = createSerialQueue()

  function decodeOrReport(key: string, text: string): Value | undefined {
    const value = decodeValue(format, text)
    if (value === undefined) getStorageFaultStore(services).getState().reportUnreadableKey(key)
    return value
  }

  async function findWritableEntry(key: string): Promise<{ key: string; value?: Value }> {
    const text = await storage.getItem(key)
    if (text === null) return { key }
    const value = decodeOrReport(key, text)
    return value === undefined ? findWritableEntry(key + SUCCESSOR_SUFFIX) : { key, value }
  }

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys()
    return keys.filter((key) => key.startsWith(keyPrefix)).sort()
  }

  return {
    listIds: async () => {
      const keys = await enqueueTask(listKeys)
      const ids = keys.map((key) => key.slice(keyPrefix.length).replaceAll(SUCCESSOR_SUFFIX, ""))
      return [...new Set(ids)]
    },
    readValue: async (id) => {
      const entry = await enqueueTask(() => findWritableEntry(keyPrefix + id))
      return entry.value
    },
    readAllValues: async () => {
      const entries = await enqueueTask(async () => storage.multiGet(await listKeys()))
      return entries
        .map(([key, text]) => (text === null ? undefined : decodeOrReport(key, text)))
        .filter((value) => value !== undefined)
    },
    updateValue: (id, update) =>
      enqueueTask(async () => {
        const { key, value } = await findWritableEntry(keyPrefix + id)
        const updatedValue = update(value)
        if (updatedValue === undefined) await storage.removeItem(key)
        else await storage.setItem(key, encodeValue(format, updatedValue))
      }),
  }
}
