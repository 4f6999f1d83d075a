import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { ScreenContent, ScreenFooter } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useColor } from "@/components/ui/use-color"
import { useGoBack } from "@/components/ui/use-go-back"

/** Cancel leaves the screen, which ends the scan. */
export function ScanProgress({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack("/scores")
  const color = useColor("muted")
  return (
    <>
      <ScreenContent className="items-center justify-center">
        <ActivityIndicator aria-hidden size="large" color={color} />
        <Text variant="strong" className="text-center">
          {t("import.scanning")}
        </Text>
        <View className="w-[220px]">
          <ProgressBar label={t("import.scanning")} progress={progress} />
        </View>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t("common.cancel")}
          variant="secondary"
          onPress={goBack}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  )
}
