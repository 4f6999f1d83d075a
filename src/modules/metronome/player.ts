import { attemptAsync } from "es-toolkit/util"

import type { Unsubscribe } from "@/lib/emitter"
import { getSessionTracker } from "@/modules/practice-log/session-tracker"
import { getAudioArbiter } from "@/playback/audio-arbiter"
import type { Services } from "@/services/services"

import { type ClickLoop, createClickLoop, IDLE_POSITION } from "./click-loop"
import type { MetronomePreset } from "./preset"

interface PlayerOptions {
  preset: MetronomePreset
  notificationTitle: string
  /** Reports a stop by a call, another feature, the notification or a failure of the output. */
  onAbort: (hasFailed: boolean) => void
}

/** Plays until `stop` or `onAbort`, also on a locked phone, and logs the time as practice. */
export function startPlayer(services: Services, options: PlayerOptions): ClickLoop {
  const lease = getAudioArbiter(services).acquireExclusive(() => abortPlayer(false))
  const cleanups: Unsubscribe[] = []
  let { preset } = options
  let loop: ClickLoop | undefined

  function stopPlayer(): void {
    loop?.stop()
    loop = undefined
    cleanups.splice(0).forEach((runCleanup) => runCleanup())
    lease.release()
  }

  function abortPlayer(hasFailed: boolean): void {
    stopPlayer()
    options.onAbort(hasFailed)
  }

  async function startLoop(): Promise<void> {
    const [, context] = await attemptAsync(() => lease.context)
    if (!lease.isActive()) return
    if (context === null) return abortPlayer(true)
    loop = createClickLoop(context)
    loop.playPreset(preset)
    cleanups.push(getSessionTracker(services).beginActivity("metronome"))

    // If the system refuses the notification, the metronome still plays in the foreground.
    const [, disableBackgroundPlayback] = await attemptAsync(() =>
      services.audioOutput.enableBackgroundPlayback({
        title: options.notificationTitle,
        onStopRequest: () => abortPlayer(false),
      })
    )
    if (disableBackgroundPlayback === null) return
    if (lease.isActive()) cleanups.push(disableBackgroundPlayback)
    else disableBackgroundPlayback()
  }

  void startLoop()

  return {
    playPreset: (nextPreset) => {
      if (nextPreset === preset) return
      preset = nextPreset
      loop?.playPreset(preset)
    },
    getPosition: (delayMs) => loop?.getPosition(delayMs) ?? IDLE_POSITION,
    stop: stopPlayer,
  }
}
