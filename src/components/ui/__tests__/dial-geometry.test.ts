import { buildArcPath, buildTickPath, getRotationTurns } from "../dial-geometry"

it.each([
  ["clockwise from 12 to 3 o'clock", { x: 0, y: -1 }, { x: 5, y: 0 }, 0.25],
  ["anticlockwise across 12 o'clock", { x: 1, y: -1 }, { x: -1, y: -1 }, -0.25],
  ["clockwise across 6 o'clock", { x: 1, y: 1 }, { x: -1, y: 1 }, 0.25],
])("measures a rotation %s", (_name, start, end, expectedTurns) => {
  expect(getRotationTurns(start, end)).toBeCloseTo(expectedTurns)
})

it("draws a tick along its radius", () => {
  const path = buildTickPath([{ angleTurns: 0.5, innerRadius: 90, outerRadius: 100 }])

  expect(path).toBe("M0.00 90.00L0.00 100.00")
})

it("draws a full turn through the opposite point", () => {
  expect(buildArcPath(0, 1, 100)).toContain("M0.00 -100.00A100 100 0 0 1 0.00 100.00A")
})
