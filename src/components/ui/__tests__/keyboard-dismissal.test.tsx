import { render } from "@testing-library/react-native"
import { HeroUINativeProviderRaw } from "heroui-native/provider-raw"
import type { PropsWithChildren } from "react"
import { Keyboard } from "react-native"

import "@/localization/i18n"
import { ServicesContext } from "@/services/context"
import { createFakeServices } from "@dev/fakes/services"

import { ConfirmDialog } from "../confirm-dialog"
import { Sheet } from "../sheet"

const dismissKeyboard = jest.spyOn(Keyboard, "dismiss")

function Providers({ children }: PropsWithChildren) {
  return (
    <ServicesContext value={createFakeServices()}>
      <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
        {children}
      </HeroUINativeProviderRaw>
    </ServicesContext>
  )
}

function TestSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <Sheet title="Parts" isOpen={isOpen} onClose={jest.fn()}>
      {null}
    </Sheet>
  )
}

function TestDialog({ isOpen }: { isOpen: boolean }) {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Leave?"
      message="The room closes."
      confirmLabel="Leave"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />
  )
}

beforeEach(() => dismissKeyboard.mockClear())

describe.each([
  ["a sheet", TestSheet],
  ["a dialog", TestDialog],
])("%s", (_name, Overlay) => {
  it("dismisses the keyboard when it opens", () => {
    render(<Overlay isOpen />, { wrapper: Providers })

    expect(dismissKeyboard).toHaveBeenCalledTimes(1)
  })

  it("leaves the keyboard open while it is closed", () => {
    render(<Overlay isOpen={false} />, { wrapper: Providers })

    expect(dismissKeyboard).not.toHaveBeenCalled()
  })
})
