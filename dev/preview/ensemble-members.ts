import { range } from "es-toolkit/math"

import type { EntryRequest } from "@/modules/ensemble/connection"
import type { Room } from "@/modules/ensemble/room-state"
import { createEnsembleStore, type EnsembleStore, getEnsembleStore } from "@/modules/ensemble/store"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

const NICKNAMES = ["Second desk", "Back row", "Low end", "Amara", "小林", "Jonas", "Noor"]
const PART_NAMES = ["Violin 2", "Viola", "Cello", "Flute", "Clarinet"]
const DEFAULT_MEMBER_COUNT = 3
const LEADER_BPM = 96

const getLeaderStore = defineSingleton(createEnsembleStore)

function enterRoom(store: EnsembleStore, request: EntryRequest): Promise<Room> {
  return new Promise((resolve, reject) => {
    store.getState().enterRoom(request)
    const unsubscribe = store.subscribe(({ room, isActive, failure }) => {
      if (isActive && room === undefined) return
      unsubscribe()
      if (room) resolve(room)
      else reject(new Error(`The ${request.type} request failed with "${failure}"`))
    })
  })
}

/** Joins `value` simulated members, each over its own socket, to the room that the app is in. */
export async function addEnsembleMembers(services: Services, value?: string): Promise<void> {
  const { room } = getEnsembleStore(services).getState()
  if (room === undefined) throw new Error("Open a score, choose Ensemble and open a room first")
  for (const addedIndex of range(Number(value ?? DEFAULT_MEMBER_COUNT))) {
    const nameIndex = room.members.length - 1 + addedIndex
    await enterRoom(createEnsembleStore(services), {
      type: "join",
      code: room.code,
      nickname: NICKNAMES[nameIndex % NICKNAMES.length],
      part: PART_NAMES[nameIndex % PART_NAMES.length],
    })
  }
}

/** Opens a room with a simulated leader, in place of any earlier one, and reports its code. */
export async function hostEnsembleRoom(services: Services): Promise<string> {
  const store = getLeaderStore(services)
  store.getState().leaveRoom()
  const { code } = await enterRoom(store, {
    type: "host",
    nickname: "Conductor",
    part: "Piano",
    bpm: LEADER_BPM,
  })
  return `Room code ${code}. Open a score, then choose Ensemble and Join.`
}

/** Makes the simulated leader stop a run, or start one from the measure index `value`. */
export function toggleEnsembleRun(services: Services, value = "0"): void {
  const { room, startRun, endRun } = getLeaderStore(services).getState()
  if (room === undefined) throw new Error("Host a room from this panel first")
  if (room.run) endRun()
  else startRun({ bpm: room.bpm, startMeasureIndex: Number(value) })
}
