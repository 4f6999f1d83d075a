import { attempt } from "es-toolkit/util"
import { z } from "zod"

export interface StoredFormat<Value> {
  /** The prefix of every key that holds this format. */
  name: string
  version: number
  schema: z.ZodType<Value>
}

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() })

export function encodeValue<Value>(format: StoredFormat<Value>, value: Value): string {
  // A value that could not be read back is rejected before it replaces a readable one.
  return JSON.stringify({ version: format.version, value: format.schema.parse(value) })
}

/** Returns undefined when `text` is not JSON, has another version or fails the schema. */
export function decodeValue<Value>(format: StoredFormat<Value>, text: string): Value | undefined {
  const [, envelope] = attempt(() => envelopeSchema.parse(JSON.parse(text)))
  if (envelope?.version !== format.version) return undefined
  return format.schema.safeParse(envelope.value).data
}
