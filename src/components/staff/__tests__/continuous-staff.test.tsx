import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { makeMutable } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"

import { deriveNoteEvents } from "@/music/timeline/note-events"
import { buildTimeline } from "@/music/timeline/timeline"
import { buildNotation } from "@dev/fixtures/musicxml"

import { ContinuousStaff } from "../continuous-staff"

jest.useFakeTimers()

async function renderLine(measureCount: number, positionBeats: number, redEventIndex?: number) {
  const measures = Array.from({ length: measureCount }, () => "C4:1 D4:1 E4:1 F4:1")
  const notation = await buildNotation({ parts: [{ measures }] })
  const timeline = buildTimeline(notation)
  render(
    <ContinuousStaff
      score={notation}
      partId="P1"
      timeline={timeline}
      position={makeMutable(positionBeats)}
      events={deriveNoteEvents(timeline, notation.parts[0])}
      getEventColor={(eventIndex) => (eventIndex === redEventIndex ? "red" : undefined)}
    />
  )
  const layout = { width: 390, height: 200 }
  fireEvent(screen.getByTestId("staff"), "layout", { nativeEvent: { layout } })
  await act(() => jest.advanceTimersByTimeAsync(100))
}

it("mounts as many SVG views for 300 measures as for 30", async () => {
  await renderLine(30, 0)
  const shortScoreCount = screen.UNSAFE_getAllByType(Svg).length

  await renderLine(300, 0)

  expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(shortScoreCount)
})

it("colours the note under the cursor in a later tile", async () => {
  await renderLine(30, 100, 100)

  const redPaths = screen.UNSAFE_getAllByType(Path).filter((path) => path.props.fill === "red")
  expect(redPaths).toHaveLength(1)
})

it("sets the direction on a view that Yoga lays out", async () => {
  await renderLine(1, 0)

  expect(screen.getByTestId("staff")).toHaveStyle({ direction: "ltr" })
})
