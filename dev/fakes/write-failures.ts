export interface WriteFailureControls {
  /** Lets `successCount` more writes or deletions succeed, then rejects every later one. */
  failWrites: (successCount?: number) => void
  restoreWrites: () => void
}

interface WriteFailures extends WriteFailureControls {
  /** Counts one write to `target`, or throws when it has to fail. */
  registerWrite: (target: string) => void
}

export function createWriteFailures(): WriteFailures {
  let remainingSuccessCount = Infinity

  return {
    failWrites: (successCount = 0) => {
      remainingSuccessCount = successCount
    },
    restoreWrites: () => {
      remainingSuccessCount = Infinity
    },
    registerWrite: (target) => {
      if (remainingSuccessCount === 0) throw new Error(`Simulated write failure for "${target}"`)
      remainingSuccessCount -= 1
    },
  }
}
