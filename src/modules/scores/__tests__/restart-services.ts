import { createFakeServices, type FakeServices } from "@dev/fakes/services"

import { reconcileLibrary } from "../repository"

/** Returns the services of the next launch, with working storage and its clean-up done. */
export async function restartServices({ keyValueStorage, fileStorage }: FakeServices) {
  keyValueStorage.restoreWrites()
  fileStorage.restoreWrites()
  const services = createFakeServices({ keyValueStorage, fileStorage })
  await reconcileLibrary(services)
  return services
}
