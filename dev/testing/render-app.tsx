import { act, renderRouter } from "expo-router/testing-library"

import { ServicesContext } from "@/services/context"
import { createFakeServices, type FakeServices } from "@dev/fakes/services"

/** Advances Jest's fake timers, and with them the clock of the fake services. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Starts the whole app at `initialUrl` on the native component tree, with fake timers on. */
export async function renderApp(initialUrl: string, services: FakeServices = createFakeServices()) {
  const app = renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  })
  await advanceTime(0)
  return { services, getPathname: () => app.getPathname() }
}
