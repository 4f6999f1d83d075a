const PROBE_DELAY_MS = 10_000
const UNRESPONSIVE_TIMEOUT_MS = 30_000
const ROOMLESS_TIMEOUT_MS = 30_000
/** A suspended Android app sends no message, but its socket still answers WebSocket pings. */
const MESSAGE_TIMEOUT_MS = 15 * 60_000

/** The latest time of each kind of activity on a socket. */
export interface SocketActivity {
  messageAtMs: number
  /** Of a WebSocket pong frame, not of the protocol's `pong`. */
  pongAtMs: number
  inRoomAtMs: number
}

export function getIdleAction(
  { messageAtMs, pongAtMs, inRoomAtMs }: SocketActivity,
  nowMs: number
): "keep" | "probe" | "terminate" {
  const silenceMs = nowMs - Math.max(messageAtMs, pongAtMs)
  if (silenceMs >= UNRESPONSIVE_TIMEOUT_MS) return "terminate"
  if (nowMs - inRoomAtMs >= ROOMLESS_TIMEOUT_MS) return "terminate"
  if (nowMs - messageAtMs >= MESSAGE_TIMEOUT_MS) return "terminate"
  return silenceMs >= PROBE_DELAY_MS ? "probe" : "keep"
}
