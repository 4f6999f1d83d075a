import ChampionIcon from "@hugeicons/core-free-icons/ChampionIcon"
import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon"
import ZoomInAreaIcon from "@hugeicons/core-free-icons/ZoomInAreaIcon"
import { router } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/icon-button"
import { useGoBack } from "@/components/ui/use-go-back"
import type { Score } from "@/modules/scores/score"
import { ScoreMenu } from "@/modules/scores/ui/score-menu"

import { StaffSizeSheet } from "./staff-size-sheet"

export function ScoreDetailMenu({ score }: { score: Score }): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack("/scores")
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false)
  return (
    <>
      <IconButton
        icon={MoreHorizontalIcon}
        label={t("scoreDetail.menu")}
        onPress={() => setIsMenuOpen(true)}
      />
      <ScoreMenu
        score={score}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDelete={goBack}
        extraActions={[
          {
            icon: ZoomInAreaIcon,
            label: t("scoreDetail.staffSize"),
            onPress: () => setIsSizeSheetOpen(true),
          },
          {
            icon: ChampionIcon,
            label: t("scoreDetail.pastResults"),
            onPress: () => router.navigate(`/score/${score.id}/results`),
          },
        ]}
      />
      <StaffSizeSheet isOpen={isSizeSheetOpen} onClose={() => setIsSizeSheetOpen(false)} />
    </>
  )
}
