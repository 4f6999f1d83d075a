import { screen } from "@testing-library/react-native"
import { PixelRatio } from "react-native"

import { createFakeServices } from "@dev/fakes/services"
import { createGameResult } from "@dev/fixtures/game-result"
import { pressButton } from "@dev/testing/press-button"
import { renderApp } from "@dev/testing/render-app"

import { saveResult } from "../../repository"
import { CARD_SIZE } from "../card-size"

async function renderEditor() {
  const services = createFakeServices()
  await saveResult(services, createGameResult())
  return renderApp("/result/result-1/share", services)
}

it("lays the card out with one device pixel for each image pixel", () => {
  expect(PixelRatio.getPixelSizeForLayoutSize(CARD_SIZE.width)).toBe(1080)
})

it("sends the card to the share sheet at 1080 × 1350", async () => {
  const { services } = await renderEditor()

  await pressButton("Share")

  expect(services.cardSharing.sharedCards).toEqual([
    { widthPx: 1080, heightPx: 1350, dialogTitle: "Share card" },
  ])
})

it("reports a card that could not be shared", async () => {
  const { services } = await renderEditor()
  jest.spyOn(services.cardSharing, "shareView").mockRejectedValue(new Error("Disk full"))

  await pressButton("Share")

  expect(await screen.findByText("The card could not be shared. Try again.")).toBeOnTheScreen()
})

it("explains a result that no longer exists", async () => {
  await renderApp("/result/deleted/share")

  expect(await screen.findByText("This result is gone")).toBeVisible()
})
