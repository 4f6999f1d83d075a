import type { Member, Message, ServerMessage } from "@protocol/messages"

export type Run = Omit<Message<"countdown">, "type">

export interface Room extends Pick<Message<"joined">, "code" | "role" | "bpm"> {
  /** The leader is first. */
  members: Member[]
  /** Present from the leader's start to the leader's end. */
  run?: Run
}

export type Failure = "unknownCode" | "roomFull" | "timeout" | "refused" | "closed"

/** Returns the room as the messages of the current connection describe it. */
export function reduceRoom(room: Room | undefined, message: ServerMessage): Room | undefined {
  if (message.type === "joined") {
    return { code: message.code, role: message.role, bpm: message.bpm, members: [] }
  }
  if (room === undefined) return undefined
  switch (message.type) {
    case "members":
      return { ...room, members: message.list }
    case "countdown":
      return { ...room, bpm: message.bpm, run: message }
    case "ended":
      return { ...room, run: undefined }
    default:
      return room
  }
}

/** Returns why `message` ends the session, or undefined when it does not. */
export function findFailure(message: ServerMessage, hasJoined: boolean): Failure | undefined {
  if (message.type === "ended") return message.reason === "leader_ended" ? undefined : "closed"
  if (message.type !== "error") return undefined
  if (message.errorCode === "room_full") return "roomFull"
  if (message.errorCode === "no_room") return hasJoined ? "closed" : "unknownCode"
  // A refused rejoin goes silent and is then tried again.
  return hasJoined ? undefined : "refused"
}
