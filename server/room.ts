import { randomUUID } from "node:crypto"

import { MAX_MEMBER_COUNT } from "@protocol/fields"
import { type Member, type Message, serializeMessage, type ServerMessage } from "@protocol/messages"

import { type Peer, sendMessage } from "./peer"

/** Lets the leader pick up an instrument, and a phone that has just joined estimate its clock. */
const COUNTDOWN_DURATION_MS = 5000
const LEADER_TIMEOUT_MS = 60_000
const EXPIRY_AFTER_END_MS = 10 * 60_000

export interface ServerClock {
  /** Must not jump, because every client's position derives from it. */
  getEpochMs: () => number
  /** Calling the result cancels the timer. */
  setTimeout: (callback: () => void, delayMs: number) => () => void
}

export type CloseReason = Exclude<Message<"ended">["reason"], "leader_ended">

interface MemberEntry extends Member {
  resumeToken: string
  /** Undefined after the connection drops. */
  peer?: Peer
}

interface RoomOptions {
  code: string
  request: Message<"host">
  leaderPeer: Peer
  clock: ServerClock
  onClose: (reason: CloseReason) => void
}

function createEntry({ nickname, part }: Member): MemberEntry {
  return { nickname, part, resumeToken: randomUUID() }
}

/** The members, the running countdown and the lifetime of one room. */
export class Room {
  readonly hostAddress: string
  private readonly options: RoomOptions
  private readonly leader: MemberEntry
  private readonly entries: Set<MemberEntry>
  private bpm: number
  private countdown: Message<"countdown"> | undefined
  private leaderSeenAtEpochMs = 0
  private cancelLeaderTimeout: (() => void) | undefined
  private cancelExpiry: (() => void) | undefined

  constructor(options: RoomOptions) {
    this.options = options
    this.hostAddress = options.leaderPeer.address
    this.bpm = options.request.bpm
    this.leader = createEntry(options.request)
    this.entries = new Set([this.leader])
    this.attachPeer(this.leader, options.leaderPeer)
  }

  isLeader(peer: Peer): boolean {
    return this.leader.peer === peer
  }

  hasResumeToken(resumeToken: string | undefined): boolean {
    return this.findEntry((entry) => entry.resumeToken === resumeToken) !== undefined
  }

  listPeers(): Peer[] {
    return [...this.entries].flatMap((entry) => entry.peer ?? [])
  }

  getLeaderSeenAtEpochMs(): number {
    return this.leaderSeenAtEpochMs
  }

  recordActivity(peer: Peer): void {
    if (this.isLeader(peer)) this.leaderSeenAtEpochMs = this.options.clock.getEpochMs()
  }

  /** Adds a member, or resumes the one that has `resumeToken`. Returns false when the room is full. */
  admitPeer(peer: Peer, request: Message<"join">): boolean {
    const entry =
      this.findEntry(({ resumeToken }) => resumeToken === request.resumeToken) ??
      this.addEntry(request)
    if (entry === undefined) return false
    entry.part = request.part
    this.attachPeer(entry, peer)
    return true
  }

  /** Handles `leave`, which cannot be resumed. */
  removePeer(peer: Peer): void {
    if (this.isLeader(peer)) return this.close("leader_left")
    const entry = this.findEntry((candidate) => candidate.peer === peer)
    if (entry === undefined) return
    this.entries.delete(entry)
    this.broadcastMembers()
  }

  /** Handles a dropped connection. The entry stays, so that its token can resume it. */
  detachPeer(peer: Peer): void {
    const entry = this.findEntry((candidate) => candidate.peer === peer)
    if (entry === undefined) return
    entry.peer = undefined
    if (entry !== this.leader) return this.broadcastMembers()
    this.cancelLeaderTimeout = this.scheduleClose("leader_timeout", LEADER_TIMEOUT_MS)
  }

  startRun({ bpm = this.bpm, startMeasureIndex = 0 }: Message<"start">): void {
    this.cancelExpiry?.()
    this.cancelExpiry = undefined
    this.bpm = bpm
    const startAtEpochMs = this.options.clock.getEpochMs() + COUNTDOWN_DURATION_MS
    this.countdown = { type: "countdown", startAtEpochMs, bpm, startMeasureIndex }
    this.broadcastMessage(this.countdown)
  }

  endRun(): void {
    this.countdown = undefined
    this.cancelExpiry ??= this.scheduleClose("expired", EXPIRY_AFTER_END_MS)
    this.broadcastMessage({ type: "ended", reason: "leader_ended" })
  }

  close(reason: CloseReason): void {
    this.cancelLeaderTimeout?.()
    this.cancelExpiry?.()
    this.broadcastMessage({ type: "ended", reason })
    this.options.onClose(reason)
  }

  private scheduleClose(reason: CloseReason, delayMs: number): () => void {
    return this.options.clock.setTimeout(() => this.close(reason), delayMs)
  }

  private findEntry(predicate: (entry: MemberEntry) => boolean): MemberEntry | undefined {
    return [...this.entries].find(predicate)
  }

  private isListed(entry: MemberEntry): boolean {
    return entry === this.leader || entry.peer !== undefined
  }

  /** A full room evicts a dropped entry, because a restarted app returns without its token. */
  private addEntry(member: Member): MemberEntry | undefined {
    if (this.entries.size >= MAX_MEMBER_COUNT) {
      const droppedEntry = this.findEntry((entry) => !this.isListed(entry))
      if (droppedEntry === undefined) return undefined
      this.entries.delete(droppedEntry)
    }
    const entry = createEntry(member)
    this.entries.add(entry)
    return entry
  }

  private attachPeer(entry: MemberEntry, peer: Peer): void {
    const { peer: replacedPeer, resumeToken } = entry
    entry.peer = peer
    replacedPeer?.close()
    const role = entry === this.leader ? "leader" : "member"
    if (role === "leader") this.cancelLeaderTimeout?.()
    this.recordActivity(peer)
    sendMessage(peer, { type: "joined", code: this.options.code, role, bpm: this.bpm, resumeToken })
    this.broadcastMembers()
    if (this.countdown) sendMessage(peer, this.countdown)
  }

  private broadcastMembers(): void {
    const list = [...this.entries]
      .filter((entry) => this.isListed(entry))
      .map(({ nickname, part }) => ({ nickname, part }))
    this.broadcastMessage({ type: "members", list, count: list.length })
  }

  private broadcastMessage(message: ServerMessage): void {
    const text = serializeMessage(message)
    for (const { peer } of this.entries) peer?.send(text)
  }
}
