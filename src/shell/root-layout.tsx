import { QueryClientProvider } from "@tanstack/react-query"
import { Stack } from "expo-router"
import type { ReactNode } from "react"
import { I18nextProvider } from "react-i18next"

import { i18n } from "@/localization/i18n"
import { useServices } from "@/services/context"
import { getQueryClient } from "@/storage/query-client"

import { StorageFaultNotices } from "./storage-fault-notices"
import { UiProviders } from "./ui-providers"
import { useAppStartup } from "./use-app-startup"

/** iOS 26 otherwise takes a drag anywhere, also along the staff or the tap pad, for a swipe back. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false }

export function RootLayout(): ReactNode {
  const services = useServices()
  const isReady = useAppStartup()
  if (!isReady) return null

  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={getQueryClient(services)}>
        <UiProviders>
          <Stack screenOptions={SCREEN_OPTIONS} />
          <StorageFaultNotices />
        </UiProviders>
      </QueryClientProvider>
    </I18nextProvider>
  )
}
