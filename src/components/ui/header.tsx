import ArrowLeft02Icon from "@hugeicons/core-free-icons/ArrowLeft02Icon"
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "./icon-button"
import { Text } from "./text"
import { useGoBack } from "./use-go-back"

const MAX_HEADER_FONT_SCALE = 1.4

interface TabHeaderProps {
  title: string
  /** Controls at the end of the header. */
  actions?: ReactNode
}

export function TabHeader({ title, actions }: TabHeaderProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="min-h-14 flex-row items-center ps-4 pe-1.5">
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
      <IconButton
        icon={Settings01Icon}
        label={t("settings.title")}
        onPress={() => router.navigate("/settings")}
      />
    </View>
  )
}

interface StackHeaderProps extends TabHeaderProps {
  subtitle?: string
  /** "close" suits a task that the user finishes or abandons. */
  exitType?: "back" | "close"
  /** Defaults to leaving the screen. */
  onExit?: () => void
}

export function StackHeader({
  title,
  subtitle,
  actions,
  exitType = "back",
  onExit,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack()
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5">
      <IconButton
        icon={exitType === "back" ? ArrowLeft02Icon : Cancel01Icon}
        label={t(`common.${exitType}`)}
        onPress={onExit ?? goBack}
        isDirectional
      />
      <View className="flex-1">
        <Text
          role="heading"
          variant="strong"
          numberOfLines={subtitle === undefined ? 2 : 1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="text-center text-[17px] leading-[22px]"
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="detail"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="text-center text-foreground/75"
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row items-center justify-end">{actions}</View>
    </View>
  )
}
