import { QueryClientProvider } from "@tanstack/react-query"
import { renderHook } from "@testing-library/react-native"
import type { PropsWithChildren } from "react"

import "@/localization/i18n"
import { ServicesContext } from "@/services/context"
import { getQueryClient } from "@/storage/query-client"
import { createFakeServices, type FakeServices } from "@dev/fakes/services"
import { addScoreFixture } from "@dev/fixtures/score"
import { advanceTime } from "@dev/testing/render-app"

import type { Score } from "../score"
import { useScoreMusic } from "../use-score-music"

jest.useFakeTimers()

async function createLibrary() {
  const services = createFakeServices()
  const score = await addScoreFixture(services)
  return {
    services,
    score,
    files: services.fileStorage.files,
    violinPath: `scores/${score.id}/cache/P1.jsonl`,
  }
}

async function openScore(services: FakeServices, score: Score) {
  const { result, rerender } = renderHook((openedScore: Score) => useScoreMusic(openedScore).data, {
    initialProps: score,
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={getQueryClient(services)}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  })
  await advanceTime(10)
  return { result, rerender }
}

it("opens a score from its cache alone", async () => {
  const { services, score, files } = await createLibrary()
  files.delete(score.originalFile)

  const { result } = await openScore(services, score)

  expect(result.current?.getNoteEvents("P1").flatMap((event) => event.pitches)).toEqual([
    67, 69, 71, 72, 74,
  ])
})

it("rebuilds a missing cache file from the original", async () => {
  const { services, score, files, violinPath } = await createLibrary()
  const expectedBytes = files.get(violinPath)
  files.delete(violinPath)

  await openScore(services, score)

  expect(files.get(violinPath)).toEqual(expectedBytes)
})

it("rebuilds a cache whose corruption shows only when its measures are read", async () => {
  const { services, score, files, violinPath } = await createLibrary()
  files.get(violinPath)?.fill(0, -20)
  const { result } = await openScore(services, score)

  result.current?.getNoteEvents("P1")
  await advanceTime(10)

  expect(result.current?.getNoteEvents("P1")).toHaveLength(5)
})

it("opens a score without a cache on a full disk", async () => {
  const { services, score, files, violinPath } = await createLibrary()
  files.delete(violinPath)
  services.fileStorage.failWrites()

  const { result } = await openScore(services, score)

  expect(result.current?.getNoteEvents("P1")).toHaveLength(5)
})

it("keeps the music's identity when the tempo changes", async () => {
  const { services, score } = await createLibrary()
  const { result, rerender } = await openScore(services, score)
  const music = result.current

  rerender({ ...score, tempoOverride: 80 })
  await advanceTime(10)

  expect(music).toBeDefined()
  expect(result.current).toBe(music)
})

it("plays a part with the instrument that the user chose", async () => {
  const { services, score } = await createLibrary()
  const { result, rerender } = await openScore(services, score)

  rerender({ ...score, parts: [{ ...score.parts[0], instrument: "erhu" }, score.parts[1]] })
  await advanceTime(10)

  expect(await result.current?.loadPlaybackParts(["P1"])).toMatchObject([{ instrument: "erhu" }])
})
