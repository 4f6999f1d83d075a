import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs"
import type { ReactNode } from "react"

import { PracticeBar } from "@/modules/practice/ui/practice-bar"
import { PracticeOverlays } from "@/modules/practice/ui/practice-overlays"

import { TabBar } from "./tab-bar"

function renderBottomBars({ state, navigation }: BottomTabBarProps): ReactNode {
  const activeRouteName = state.routes[state.index].name
  return (
    <>
      {activeRouteName !== "index" && <PracticeBar />}
      <TabBar
        activeRouteName={activeRouteName}
        onSelect={(routeName) => navigation.navigate(routeName)}
      />
    </>
  )
}

export function TabsLayout(): ReactNode {
  return (
    <>
      <Tabs tabBar={renderBottomBars} screenOptions={{ headerShown: false }} />
      <PracticeOverlays />
    </>
  )
}
