import { getAutoScrollOffset } from "../auto-scroll-offset"

const viewport = { top: 1000, height: 500 }

function getOffset(currentTop: number, nextTop: number, height = 150, focusY = 0) {
  const current = { top: currentTop, height }
  return getAutoScrollOffset({ viewport, current, next: { top: nextTop, height }, focusY })
}

it("does not scroll while the current and the next system are in view", () => {
  expect(getOffset(1150, 1300)).toBeUndefined()
})

it("moves the current system to the top when the next one is cut off", () => {
  expect(getOffset(1300, 1450)).toBe(0)
})

it("shows the start of a repeat above the current system when both fit", () => {
  expect(getOffset(1000, 700)).toBe(300)
})

it("does not scroll for the start of a repeat that is too far away to show", () => {
  expect(getOffset(1150, 0)).toBeUndefined()
})

it("returns to a current system that is out of view", () => {
  expect(getOffset(3000, 0)).toBe(0)
})

it("centres the reader's staff in a system that is taller than the viewport", () => {
  expect(getOffset(1000, 3000, 2000, 900)).toBe(-650)
})

it("does not scroll past the end of a tall system for its last staff", () => {
  expect(getOffset(1000, 3000, 2000, 1950)).toBe(-1500)
})
