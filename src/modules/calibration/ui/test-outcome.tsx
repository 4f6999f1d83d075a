import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Announcement } from "@/components/ui/announcement"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

import type { TestStatus } from "../store"
import { TestHeading } from "./test-heading"

export function TestOutcome({
  status,
}: {
  status: Exclude<TestStatus, "idle" | "running">
}): ReactNode {
  const { t } = useTranslation()
  const isSaved = status === "saved"
  return (
    <View className="grow items-center justify-center gap-4">
      <View className={cn("rounded-full p-5", isSaved ? "bg-success/12" : "bg-warning/15")}>
        <Icon
          icon={isSaved ? CheckmarkCircle02Icon : Alert02Icon}
          size={48}
          color={isSaved ? "success" : "warning"}
        />
      </View>
      {status === "output_unavailable" ? (
        <Text role="alert" className="text-center">
          {t("playback.failure.output_unavailable")}
        </Text>
      ) : (
        <>
          <Announcement message={t(`calibration.${status}.title`)} />
          <TestHeading
            title={t(`calibration.${status}.title`)}
            hint={t(`calibration.${status}.hint`)}
          />
        </>
      )}
    </View>
  )
}
