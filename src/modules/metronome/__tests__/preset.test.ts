import { cycleAccent, DEFAULT_PRESET, getDefaultAccents, PRESET_FORMAT } from "../preset"
import { getTempoName } from "../tempo-name"

it.each([
  ["2/4", ["accent", "normal"]],
  ["3/4", ["accent", "normal", "normal"]],
  ["4/4", ["accent", "normal", "normal", "normal"]],
  ["6/8", ["accent", "normal", "normal", "accent", "normal", "normal"]],
] as const)("gives %s the accents %j", (meter, expectedAccents) => {
  expect(getDefaultAccents(meter)).toEqual(expectedAccents)
})

it.each([
  ["accent", "normal"],
  ["normal", "mute"],
  ["mute", "accent"],
] as const)("cycles %s to %s", (accent, expectedAccent) => {
  expect(cycleAccent(["accent", accent], 1)).toEqual(["accent", expectedAccent])
})

it("rejects a preset whose accents do not fit its meter", () => {
  expect(PRESET_FORMAT.schema.safeParse({ ...DEFAULT_PRESET, meter: "6/8" }).success).toBe(false)
})

it.each([
  [30, "Grave"],
  [119, "Moderato"],
  [120, "Allegro"],
  [300, "Prestissimo"],
])("names %i BPM %s", (bpm, expectedName) => {
  expect(getTempoName(bpm)).toBe(expectedName)
})
