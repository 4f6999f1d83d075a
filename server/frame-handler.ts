import { RateLimiterMemory } from "rate-limiter-flexible"

import { type Message, parseClientMessage } from "@protocol/messages"

import { type Peer, sendError } from "./peer"
import type { RoomRegistry } from "./room-registry"

const MESSAGES_PER_SOCKET = { points: 100, duration: 5 }
/** Keeps one socket from using up the allowance of its whole network. */
const WRONG_CODES_PER_SOCKET = { points: 10, duration: 300 }
/** Five typos for each phone of a full room behind one address. */
const WRONG_CODES_PER_ADDRESS = { points: 300, duration: 300 }

export interface IdentifiedPeer extends Peer {
  id: string
}

/** `text` is undefined for a binary frame. */
export type FrameHandler = (peer: IdentifiedPeer, text: string | undefined) => Promise<void>

/** Adds `points` to the count of `key`, and returns whether that is now above the limit. */
async function addPointsAndCheckLimit(
  limiter: RateLimiterMemory,
  key: string,
  points: number
): Promise<boolean> {
  const { consumedPoints } = await limiter.penalty(key, points)
  return consumedPoints > limiter.points
}

/** Creates the handler that passes valid frames within the rate limits on to `registry`. */
export function createFrameHandler(registry: RoomRegistry): FrameHandler {
  const messageLimiter = new RateLimiterMemory(MESSAGES_PER_SOCKET)
  const socketGuessLimiter = new RateLimiterMemory(WRONG_CODES_PER_SOCKET)
  const addressGuessLimiter = new RateLimiterMemory(WRONG_CODES_PER_ADDRESS)

  /** Above a limit a correct code is refused too, or the reply would reveal it. A rejoin never is. */
  async function isJoinRefused(peer: IdentifiedPeer, request: Message<"join">): Promise<boolean> {
    const room = registry.findRoom(request.code)
    if (room?.hasResumeToken(request.resumeToken)) return false
    const wrongCodeCount = room === undefined ? 1 : 0
    return (
      (await addPointsAndCheckLimit(socketGuessLimiter, peer.id, wrongCodeCount)) ||
      addPointsAndCheckLimit(addressGuessLimiter, peer.address, wrongCodeCount)
    )
  }

  return async (peer, text) => {
    if (await addPointsAndCheckLimit(messageLimiter, peer.id, 1)) {
      sendError(peer, "rate_limited")
      return peer.close()
    }
    const message = text === undefined ? undefined : parseClientMessage(text)
    if (message === undefined) return sendError(peer, "invalid_message")
    if (message.type === "join" && (await isJoinRefused(peer, message))) {
      return sendError(peer, "rate_limited")
    }
    registry.handleMessage(peer, message)
  }
}
