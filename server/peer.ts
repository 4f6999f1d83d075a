import { type ErrorCode, serializeMessage, type ServerMessage } from "@protocol/messages"

/** One client connection, as the room rules see it. */
export interface Peer {
  /** Shared by the clients of one network. It is used for limits only, and is never logged. */
  address: string
  send: (text: string) => void
  close: () => void
}

export function sendMessage(peer: Peer, message: ServerMessage): void {
  peer.send(serializeMessage(message))
}

export function sendError(peer: Peer, errorCode: ErrorCode): void {
  sendMessage(peer, { type: "error", errorCode })
}
