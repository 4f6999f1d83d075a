import { QueryClient } from "@tanstack/react-query"

import { defineSingleton } from "@/services/singleton"

/** Queries read local storage: they need no network, and go stale only when a write says so. */
export const getQueryClient = defineSingleton(
  () =>
    new QueryClient({
      defaultOptions: {
        queries: { networkMode: "always", staleTime: Infinity, retry: false },
        mutations: { networkMode: "always" },
      },
    })
)
