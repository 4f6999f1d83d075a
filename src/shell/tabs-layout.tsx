import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs"
import type { ReactNode } from "react"
import { View } from "react-native"

import { useSideInset } from "@/components/ui/screen"
import { PracticeBar } from "@/modules/practice/ui/practice-bar"
import { PracticeOverlays } from "@/modules/practice/ui/practice-overlays"

import { TabBar } from "./tab-bar"

function BottomBars({ state, navigation }: BottomTabBarProps): ReactNode {
  const activeRouteName = state.routes[state.index].name
  const paddingHorizontal = useSideInset()
  return (
    <View style={{ paddingHorizontal }}>
      {activeRouteName !== "index" && <PracticeBar />}
      <TabBar
        activeRouteName={activeRouteName}
        onSelect={(routeName) => navigation.navigate(routeName)}
      />
    </View>
  )
}

export function TabsLayout(): ReactNode {
  return (
    <>
      <Tabs tabBar={(props) => <BottomBars {...props} />} screenOptions={{ headerShown: false }} />
      <PracticeOverlays />
    </>
  )
}
