import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { ScoreRow } from "@/modules/scores/ui/score-row"

import type { ScanResult } from "../scan-files"
import { FailureRow } from "./failure-row"

interface ChooserSectionProps {
  title: string
  children: ReactNode[]
}

export function ChooserSection({ title, children }: ChooserSectionProps): ReactNode {
  if (children.length === 0) return null
  return (
    <View className="pb-2">
      <Text role="heading" variant="section" className="px-5 pt-5 pb-2">
        {title}
      </Text>
      {children}
    </View>
  )
}

/** The files that cannot be chosen: those in the library already, and those that failed. */
export function OtherFiles({ scanResult }: { scanResult: ScanResult }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <ChooserSection title={t("import.existing.title")}>
        {scanResult.existingScores.map((score) => (
          <ScoreRow key={score.id} score={score} className="px-5" />
        ))}
      </ChooserSection>
      <ChooserSection title={t("import.failedFiles")}>
        {scanResult.failures.map((failure, failureIndex) => (
          <FailureRow key={failureIndex} failure={failure} />
        ))}
      </ChooserSection>
    </>
  )
}
