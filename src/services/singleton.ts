import type { Services } from "./services"

/**
 * Returns a getter that calls `createInstance` once per `Services` object. The app therefore has
 * one instance of each store and repository, and a test with new services starts from a clean one.
 */
export function defineSingleton<Instance extends object>(
  createInstance: (services: Services) => Instance
): (services: Services) => Instance {
  const instances = new WeakMap<Services, Instance>()
  return (services) => {
    const instance = instances.get(services) ?? createInstance(services)
    instances.set(services, instance)
    return instance
  }
}
