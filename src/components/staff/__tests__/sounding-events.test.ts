import { listChangeBeats, listSoundingEvents } from "../sounding-events"

function createEvent(name: string, onsetBeats: number, durationBeats: number) {
  return {
    name,
    onsetBeats: { num: onsetBeats, den: 1 },
    durationBeats: { num: durationBeats, den: 1 },
  }
}

const EVENTS = [createEvent("held", 0, 3), createEvent("short", 1, 1), createEvent("last", 4, 1)]

it("lists each start and end in order", () => {
  expect(listChangeBeats(EVENTS)).toEqual([-Infinity, 0, 1, 2, 3, 4, 5])
})

it.each([
  ["before the first note", -Infinity, []],
  ["where two voices overlap", 1, ["held", "short"]],
  ["at the end of the shorter note", 2, ["held"]],
  ["in a rest", 3, []],
])("finds the sounding events %s", (_, positionBeats, expectedNames) => {
  expect(listSoundingEvents(EVENTS, positionBeats).map(({ name }) => name)).toEqual(expectedNames)
})
