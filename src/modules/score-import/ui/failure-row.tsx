import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

import type { ImportFailure } from "../scan-files"

export function FailureRow({ failure }: { failure: ImportFailure }): ReactNode {
  const { t } = useTranslation()
  return (
    <View accessible className="flex-row items-center gap-3 px-5 py-2">
      <Icon icon={Alert02Icon} size={24} color="warning" />
      <View className="flex-1">
        <Text numberOfLines={2} className="font-medium">
          {failure.fileName}
        </Text>
        <Text variant="detail">{t(`import.errors.${failure.code}.title`)}</Text>
      </View>
    </View>
  )
}
