import { fireEvent, screen } from "@testing-library/react-native"

import { saveResult } from "@/modules/results/repository"
import { readScores } from "@/modules/scores/repository"
import { createFakeServices, type FakeServices } from "@dev/fakes/services"
import { createGameResult } from "@dev/fixtures/game-result"
import type { ScoreSpec } from "@dev/fixtures/musicxml"
import { addScoreFixture, DUET_SPEC } from "@dev/fixtures/score"
import { pressButton, pressControl } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

const SOLO_SPEC = { tempoBpm: 120, parts: [{ measures: ["C4:4", "D4:2 E4:2", "F4:4", "G4:4"] }] }

async function openScore(spec: ScoreSpec = DUET_SPEC, urlSuffix = "") {
  const services = createFakeServices()
  const score = await addScoreFixture(services, spec)
  await renderApp(`/score/${score.id}${urlSuffix}`, services)
  await advanceTime(10)
  return services
}

async function typeTempo(text: string) {
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText("Tempo"), text.slice(0, length))
    await advanceTime(10)
  }
}

async function readScore(services: FakeServices) {
  const [score] = await readScores(
    createFakeServices({ keyValueStorage: services.keyValueStorage })
  )
  return score
}

function listOnsetsMs({ audioOutput }: FakeServices) {
  const sources = audioOutput.getStartedSources()
  return sources.map((source) => Math.round((source.startTimeSec - sources[0].startTimeSec) * 1000))
}

describe("tempo field", () => {
  it("stores a typed tempo while the field still has focus", async () => {
    const services = await openScore()

    await typeTempo("132")

    expect((await readScore(services)).tempoOverride).toBe(132)
  })

  it("keeps the previous tempo when the typed one is too high", async () => {
    const services = await openScore()

    await typeTempo("400")

    expect((await readScore(services)).tempoOverride).toBeUndefined()
  })

  it("explains a tempo that is too low once editing ends", async () => {
    await openScore()

    await typeTempo("12")
    fireEvent(screen.getByLabelText("Tempo"), "blur")

    expect(screen.getByText("Enter a tempo from 20 to 300.")).toBeVisible()
  })
})

describe("parts", () => {
  it("stores Rhythm practice", async () => {
    const services = await openScore()

    await pressControl("switch", "Rhythm practice")

    expect((await readScore(services)).rhythmOnly).toBe(true)
  })

  it("stores the chosen part", async () => {
    const services = await openScore()

    await pressControl("radio", "Cello")

    expect((await readScore(services)).activePartId).toBe("P2")
  })

  it("says that a chordal part is scored on rhythm only", async () => {
    await openScore()

    await pressControl("radio", "Cello")

    expect(screen.getByText("This part is scored on rhythm only")).toBeVisible()
  })

  it("offers 30 parts in a sheet", async () => {
    const parts = Array.from({ length: 30 }, (_, index) => ({
      name: `Voice ${index + 1}`,
      measures: ["C4:4"],
    }))
    const services = await openScore({ parts })

    await pressButton("Voice 1")
    await pressControl("radio", "Voice 30")

    expect((await readScore(services)).activePartId).toBe("P30")
  })
})

describe("Listen Once", () => {
  it("plays from the start measure to the end", async () => {
    const services = await openScore(SOLO_SPEC, "?startMeasureIndex=1")

    await pressButton("Listen Once")
    await advanceTime(4500)

    expect(listOnsetsMs(services)).toEqual([0, 1000, 2000, 4000])
  })

  it("loops the selected range without a gap", async () => {
    const services = await openScore(SOLO_SPEC, "?startMeasureIndex=1&endMeasureIndex=1")

    await pressButton("Listen Once")
    await advanceTime(3500)

    expect(listOnsetsMs(services).slice(0, 4)).toEqual([0, 1000, 2000, 3000])
  })

  it("applies a tempo that is changed while it plays", async () => {
    const services = await openScore(SOLO_SPEC)
    await pressButton("Listen Once")

    await typeTempo("240")
    await advanceTime(2000)

    const [, secondOnsetMs, thirdOnsetMs] = listOnsetsMs(services)
    expect(thirdOnsetMs - secondOnsetMs).toBe(500)
  })

  it("keeps playing when the second tap of a double tap lands on Stop", async () => {
    await openScore(SOLO_SPEC)

    await pressButton("Listen Once")
    await pressButton("Stop")

    expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen()
  })

  it("is silent after Pause", async () => {
    const services = await openScore(SOLO_SPEC)
    await pressButton("Listen Once")
    await advanceTime(500)

    await pressButton("Pause")
    await advanceTime(500)

    expect(services.audioOutput.getActiveSources()).toEqual([])
  })

  it("reports a sample that cannot be loaded", async () => {
    const services = await openScore()
    services.audioOutput.setDecodeFailing(true)

    await pressButton("Listen Once")

    expect(screen.getAllByText(/sounds could not be loaded/)).not.toHaveLength(0)
  })
})

it("names the selected bars on the Play button", async () => {
  await openScore(SOLO_SPEC, "?startMeasureIndex=1&endMeasureIndex=2")

  expect(screen.getByRole("button", { name: "Practise bars 2–3" })).toBeVisible()
})

it("lists the past results of this score only", async () => {
  const services = createFakeServices()
  const score = await addScoreFixture(services)
  await saveResult(services, createGameResult({ id: "a", scoreId: score.id, accuracy: 91 }))
  await saveResult(services, createGameResult({ id: "b", scoreId: "other", accuracy: 55 }))

  await renderApp(`/score/${score.id}/results`, services)
  await advanceTime(10)

  expect(screen.getByText(/%$/)).toHaveTextContent("91%")
})
