import type { Page } from "@playwright/test"

declare global {
  interface Window {
    sourceStartTimesMs: number[]
  }
}

/**
 * Observes the page's real buffer sources; call it before `page.goto`. The result reads the
 * audio-clock time at which each source starts to sound.
 */
export async function recordSourceStartTimes(page: Page) {
  await page.addInitScript(() => {
    window.sourceStartTimesMs = []
    const { prototype } = AudioBufferSourceNode
    prototype.start = new Proxy(Reflect.get(prototype, "start"), {
      apply: (start, source: AudioBufferSourceNode, parameters: number[]) => {
        const [timeSec = 0] = parameters
        window.sourceStartTimesMs.push(Math.max(timeSec, source.context.currentTime) * 1000)
        Reflect.apply(start, source, parameters)
      },
    })
  })
  return () => page.evaluate(() => window.sourceStartTimesMs)
}
