import { render, screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import { Text } from "../text"

const announceMessage = jest.spyOn(AccessibilityInfo, "announceForAccessibility")

beforeEach(() => announceMessage.mockClear())

it.each(["التمرين", "ٹیونر", "रियाज़", "অনুশীলন", "ตั้งค่า"])(
  "%s gets a tall line and no letter spacing",
  (text) => {
    render(<Text variant="title">{text}</Text>)

    const metricClassNames = screen.getByText(text).props.className.match(/(leading|tracking)\S+/g)
    expect(metricClassNames).toEqual(["leading-[1.6]", "tracking-normal"])
  }
)

it("Persian digits keep the line height of a numeral", () => {
  render(<Text variant="numeral">۶۰:۰۰</Text>)

  expect(screen.getByText("۶۰:۰۰").props.className).toContain("leading-[72px]")
})

it("an alert is spoken when it appears", () => {
  render(<Text role="alert">Enter a title.</Text>)

  expect(announceMessage.mock.calls).toEqual([["Enter a title."]])
})

it("live text is spoken on iOS only when it changes", () => {
  render(<Text aria-live="polite">60 min</Text>)
  screen.rerender(<Text aria-live="polite">65 min</Text>)

  expect(announceMessage.mock.calls).toEqual([["65 min"]])
})

it("removes the line height of text that shrinks to fit", () => {
  render(
    <Text adjustsFontSizeToFit style={{ lineHeight: 44 }}>
      91%
    </Text>
  )

  expect(screen.getByText("91%")).not.toHaveStyle({ lineHeight: 44 })
})
