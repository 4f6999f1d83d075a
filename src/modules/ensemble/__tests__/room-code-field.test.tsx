import { fireEvent, render, screen } from "@testing-library/react-native"
import { HeroUINativeProvider } from "heroui-native/provider"

import "@/localization/i18n"

import { RoomCodeField } from "../ui/room-code-field"

function renderField(code: string) {
  const onChange = jest.fn()
  render(
    <HeroUINativeProvider config={{ devInfo: { stylingPrinciples: false } }}>
      <RoomCodeField code={code} isUnknown={false} onChange={onChange} onFocus={jest.fn()} />
    </HeroUINativeProvider>
  )
  return onChange
}

/** As on a phone, the input cuts `text` to its `maxLength` before it reports it. */
function pasteText(text: string) {
  const input = screen.getByLabelText("Room code")
  fireEvent.changeText(input, text.slice(0, input.props.maxLength))
}

it.each([
  ["a space", "482 719"],
  ["the lobby's no-break space", "482\u00a0719"],
  ["words around it", "Room code: 482 719, see you at 6"],
  ["Arabic-Indic digits", "٤٨٢ ٧١٩"],
  ["Persian digits", "۴۸۲ ۷۱۹"],
  ["full-width digits", "４８２\u3000７１９"],
])("accepts a pasted code with %s", (_description, text) => {
  const onChange = renderField("")

  pasteText(text)

  expect(onChange).toHaveBeenLastCalledWith("482719")
})

it("accepts a code with a space that is pasted over another code", () => {
  const onChange = renderField("111111")

  pasteText("482 719")

  expect(onChange).toHaveBeenLastCalledWith("482719")
})

it("ignores a seventh digit", () => {
  const onChange = renderField("482719")

  fireEvent.changeText(screen.getByLabelText("Room code"), "4827195")

  expect(onChange).toHaveBeenLastCalledWith("482719")
})
