import { createStore, type StoreApi, useStore } from "zustand"

import { useServices } from "@/services/context"
import { defineSingleton } from "@/services/singleton"

import type { EntryRequest } from "./connection"
import type { EnsembleServices } from "./resuming-connection"
import type { Failure } from "./room-state"
import { openSession, type Session, type SessionState } from "./session"

interface EnsembleState extends SessionState {
  /** True from `enterRoom` until the user leaves or the session fails. */
  isActive: boolean
  failure: Failure | undefined
}

interface Ensemble extends EnsembleState, Session {
  enterRoom: (request: EntryRequest) => void
}

export type EnsembleStore = StoreApi<Ensemble>

const IDLE_STATE: EnsembleState = {
  isActive: false,
  failure: undefined,
  room: undefined,
  isConnected: false,
  leaderLostAtEpochMs: undefined,
}

export function createEnsembleStore(services: EnsembleServices): EnsembleStore {
  let session: Session | undefined

  return createStore<Ensemble>((set) => {
    function resetState(failure?: Failure): void {
      session = undefined
      set({ ...IDLE_STATE, failure })
    }

    return {
      ...IDLE_STATE,
      enterRoom: (request) => {
        if (session !== undefined) return
        set({ isActive: true, failure: undefined })
        session = openSession(services, request, { onChange: set, onFailure: resetState })
      },
      leaveRoom: () => {
        session?.leaveRoom()
        resetState()
      },
      startRun: (options) => session?.startRun(options),
      endRun: () => session?.endRun(),
      getServerEpochMs: () => session?.getServerEpochMs() ?? 0,
    }
  })
}

export const getEnsembleStore = defineSingleton(createEnsembleStore)

export function useEnsemble<Value>(selector: (ensemble: Ensemble) => Value): Value {
  return useStore(getEnsembleStore(useServices()), selector)
}
