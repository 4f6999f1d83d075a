import { AudioManager, type SessionOptions } from "react-native-audio-api"

import { createSerialQueue } from "@/lib/serial-queue"

type SessionUsage = "playback" | "capture"

/** The iOS audio session, which output and microphone share. Android ignores its options. */
export interface AudioSession {
  /** Configures and activates the session for `usage`, then calls `startDriver`. */
  open: (usage: SessionUsage, startDriver: () => Promise<void>) => Promise<void>
  /** Calls `stopDriver`, then deactivates the session unless the other usage is open. */
  close: (usage: SessionUsage, stopDriver: () => Promise<void>) => Promise<void>
}

/** The playback category ignores the silent switch and needs no microphone permission. */
const PLAYBACK_OPTIONS: SessionOptions = { iosCategory: "playback", iosMode: "default" }

/**
 * The measurement mode turns off automatic gain and the input's high-pass filter.
 * `allowBluetoothHFP` is omitted because it switches headphones to call quality.
 */
const CAPTURE_OPTIONS: SessionOptions = {
  iosCategory: "playAndRecord",
  iosMode: "measurement",
  iosOptions: ["defaultToSpeaker", "allowBluetoothA2DP"],
  iosAllowHaptics: true,
}

export function createAudioSession(): AudioSession {
  const openUsages = new Set<SessionUsage>()
  // The library starts and stops its drivers on a thread pool, in no guaranteed order.
  const enqueueTask = createSerialQueue()

  function applyOptions(): void {
    AudioManager.setAudioSessionOptions(
      openUsages.has("capture") ? CAPTURE_OPTIONS : PLAYBACK_OPTIONS
    )
  }

  async function removeUsage(usage: SessionUsage): Promise<void> {
    openUsages.delete(usage)
    if (openUsages.size > 0) applyOptions()
    else await AudioManager.setAudioSessionActivity(false)
  }

  return {
    open: (usage, startDriver) =>
      enqueueTask(async () => {
        openUsages.add(usage)
        applyOptions()
        try {
          // The options are applied asynchronously. Activation queues behind them; a driver does not.
          await AudioManager.setAudioSessionActivity(true)
          await startDriver()
        } catch (error) {
          await removeUsage(usage)
          throw error
        }
      }),
    close: (usage, stopDriver) =>
      enqueueTask(async () => {
        await stopDriver()
        await removeUsage(usage)
      }),
  }
}
