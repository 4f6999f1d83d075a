const MIN_DRAG_DISTANCE_PX = 10

const NATIVE_SCROLL_PROPS: unknown[] = ["keyboardDismissMode", "keyboardShouldPersistTaps"]

/** A mouse drag ends in a click, whereas on a phone a swipe cancels the press under the finger. */
function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 }
  addEventListener("pointerdown", ({ x, y }) => (start = { x, y }), { capture: true })
  addEventListener(
    "click",
    (event) => {
      const isFromPointer = event.detail > 0
      const distancePx = Math.hypot(event.x - start.x, event.y - start.y)
      if (isFromPointer && distancePx > MIN_DRAG_DISTANCE_PX) event.stopPropagation()
    },
    { capture: true }
  )
}

/** A browser swaps screens at once, whereas a phone's transition absorbs a double tap's second tap. */
function suppressClickAfterNavigation(): void {
  let firstClickPathname = location.pathname
  addEventListener(
    "click",
    (event) => {
      if (event.detail <= 1) firstClickPathname = location.pathname
      else if (event.detail === 2 && location.pathname !== firstClickPathname)
        event.stopPropagation()
    },
    { capture: true }
  )
}

/** Legend List's web build passes ScrollView's keyboard props to a div, and React warns of them. */
function ignoreNativeScrollPropWarnings(): void {
  const logError = console.error
  console.error = (...values: unknown[]) => {
    if (!NATIVE_SCROLL_PROPS.includes(values[1])) logError(...values)
  }
}

export function applyBehaviorFixes(): void {
  suppressClickAfterDrag()
  suppressClickAfterNavigation()
  ignoreNativeScrollPropWarnings()
}
