import { createFakeServices } from "@dev/fakes/services"

import { getHourCycleStore } from "../hour-cycle"

it("follows a change of the 12/24-hour switch made while the app was in the background", () => {
  const services = createFakeServices()
  const store = getHourCycleStore(services)
  services.appLifecycle.setForeground(false)
  services.device.getHourCycle = () => "h12"

  services.appLifecycle.setForeground(true)

  expect(store.getState().hourCycle).toBe("h12")
})
