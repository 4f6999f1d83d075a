import Share03Icon from "@hugeicons/core-free-icons/Share03Icon"
import { useMutation } from "@tanstack/react-query"
import { type ReactNode, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import type { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { ScreenContent, ScreenFooter } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { SwitchRow } from "@/components/ui/switch-row"
import { useNotice } from "@/components/ui/use-notice"
import { useFormatters } from "@/localization/formatters"
import { useServices } from "@/services/context"

import type { GameResult } from "../game-result"
import { buildCardContent } from "./card-content"
import { CardPreview } from "./card-preview"
import { CARD_IMAGE_SIZE } from "./card-size"
import { ClassicCard } from "./classic-card"
import { ColorfulCard } from "./colorful-card"

const CARD_STYLES = ["classic", "colorful"] as const

export function ShareEditor({ result }: { result: GameResult }): ReactNode {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const { cardSharing } = useServices()
  const showNotice = useNotice()
  const cardRef = useRef<View>(null)
  const [cardStyle, setCardStyle] = useState<(typeof CARD_STYLES)[number]>("classic")
  const [isDateShown, setIsDateShown] = useState(true)
  const content = buildCardContent(result, { isDateShown, t, formatters })

  const sharing = useMutation({
    mutationFn: (view: View) =>
      cardSharing.shareView(view, { ...CARD_IMAGE_SIZE, dialogTitle: t("result.shareCard") }),
    onError: () => showNotice({ title: t("share.failed"), isError: true }),
  })

  function shareCard(): void {
    if (cardRef.current) sharing.mutate(cardRef.current)
  }

  return (
    <>
      <ScreenContent className="gap-3 pb-1">
        <CardPreview label={content.summary} cardRef={cardRef}>
          {cardStyle === "classic" ? (
            <ClassicCard content={content} />
          ) : (
            <ColorfulCard content={content} />
          )}
        </CardPreview>
        <SegmentedControl
          label={t("share.style")}
          options={CARD_STYLES.map((value) => ({ value, label: t(`share.styles.${value}`) }))}
          value={cardStyle}
          onChange={setCardStyle}
        />
        <Card className="p-0">
          <SwitchRow label={t("share.showDate")} isOn={isDateShown} onChange={setIsDateShown} />
        </Card>
      </ScreenContent>
      <ScreenFooter className="border-t-0">
        <Button
          label={t("share.action")}
          icon={Share03Icon}
          isLoading={sharing.isPending}
          onPress={shareCard}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  )
}
