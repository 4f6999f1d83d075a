import Camera01Icon from "@hugeicons/core-free-icons/Camera01Icon"
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon"
import Share03Icon from "@hugeicons/core-free-icons/Share03Icon"
import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon"
import UserGroupIcon from "@hugeicons/core-free-icons/UserGroupIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StackHeader } from "@/components/ui/header"
import { Icon } from "@/components/ui/icon"
import { ListSection } from "@/components/ui/list-section"
import { Screen, ScreenContent } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"

const TOPICS = [
  { key: "storage", icon: SmartPhone01Icon },
  { key: "microphone", icon: Mic01Icon },
  { key: "camera", icon: Camera01Icon },
  { key: "ensemble", icon: UserGroupIcon },
  { key: "sharing", icon: Share03Icon },
] as const

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <StackHeader title={t("privacy.title")} />
      <ScreenContent hasBottomInset>
        <Text variant="title" className="px-1">
          {t("privacy.summary")}
        </Text>
        <ListSection>
          {TOPICS.map(({ key, icon }) => (
            <View key={key} accessible focusable className="flex-row gap-3 p-4">
              <Icon icon={icon} color="link" />
              <View className="flex-1 gap-1">
                <Text variant="strong">{t(`privacy.${key}.title`)}</Text>
                <Text className="text-[14px] leading-[20px] text-muted">
                  {t(`privacy.${key}.message`)}
                </Text>
              </View>
            </View>
          ))}
        </ListSection>
      </ScreenContent>
    </Screen>
  )
}
