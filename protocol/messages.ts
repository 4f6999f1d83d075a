import { attempt } from "es-toolkit/util"
import { z } from "zod"

import { bpmSchema, nicknameSchema, partSchema, roomCodeSchema } from "./fields"

const memberSchema = z.object({ nickname: nicknameSchema, part: partSchema })
const measureIndexSchema = z.int().nonnegative()

const clientMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("host"), ...memberSchema.shape, bpm: bpmSchema }),
  z.object({
    type: z.literal("join"),
    code: roomCodeSchema,
    ...memberSchema.shape,
    resumeToken: z.string().optional(),
  }),
  z.object({ type: z.literal("leave") }),
  z.object({ type: z.literal("ping"), t0: z.number() }),
  z.object({
    type: z.literal("start"),
    bpm: bpmSchema.optional(),
    startMeasureIndex: measureIndexSchema.optional(),
  }),
  z.object({ type: z.literal("end") }),
])

const serverMessageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("joined"),
    code: roomCodeSchema,
    role: z.enum(["leader", "member"]),
    bpm: bpmSchema,
    resumeToken: z.string(),
  }),
  z.object({
    type: z.literal("members"),
    /** The leader is first. */
    list: z.array(memberSchema),
    count: z.int(),
  }),
  z.object({
    type: z.literal("countdown"),
    startAtEpochMs: z.number(),
    bpm: bpmSchema,
    startMeasureIndex: measureIndexSchema,
  }),
  z.object({
    type: z.literal("ended"),
    /** The room stays open after "leader_ended" and is deleted after any other reason. */
    reason: z.enum(["leader_ended", "leader_left", "leader_timeout", "expired", "server_shutdown"]),
  }),
  z.object({
    type: z.literal("pong"),
    t0: z.number(),
    serverNow: z.number(),
    leaderSeenAtEpochMs: z.number().optional(),
  }),
  z.object({
    type: z.literal("error"),
    errorCode: z.enum(["room_full", "no_room", "not_leader", "invalid_message", "rate_limited"]),
  }),
])

export type Member = z.infer<typeof memberSchema>
export type ClientMessage = z.infer<typeof clientMessageSchema>
export type ServerMessage = z.infer<typeof serverMessageSchema>

type AnyMessage = ClientMessage | ServerMessage
export type Message<Type extends AnyMessage["type"]> = Extract<AnyMessage, { type: Type }>
export type ErrorCode = Message<"error">["errorCode"]

function parseMessage<Parsed>(schema: z.ZodType<Parsed>, text: string): Parsed | undefined {
  const [, json] = attempt((): unknown => JSON.parse(text))
  return schema.safeParse(json).data
}

/** Returns undefined when `text` is not a valid message. Unknown fields are dropped. */
export function parseClientMessage(text: string): ClientMessage | undefined {
  return parseMessage(clientMessageSchema, text)
}

/** Returns undefined when `text` is not a valid message. Unknown fields are dropped. */
export function parseServerMessage(text: string): ServerMessage | undefined {
  return parseMessage(serverMessageSchema, text)
}

export function serializeMessage(message: AnyMessage): string {
  return JSON.stringify(message)
}
