import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { OptionSheet } from "@/components/ui/option-sheet"
import type { SheetControlProps } from "@/components/ui/sheet"
import { type Instrument, INSTRUMENTS } from "@/music/notation/instrument"
import { isSubstituteSound } from "@/playback/sample-selection"
import { useServices } from "@/services/context"

interface InstrumentSheetProps extends SheetControlProps {
  value: Instrument
  onChange: (instrument: Instrument) => void
}

export function InstrumentSheet(props: InstrumentSheetProps): ReactNode {
  const { t } = useTranslation()
  const manifests = useServices().audioOutput.getSampleManifests()
  const options = INSTRUMENTS.map((instrument) => ({
    value: instrument,
    label: t(`instruments.${instrument}`),
    description: isSubstituteSound(manifests, instrument) ? t("import.substituteSound") : undefined,
  }))
  return <OptionSheet options={options} {...props} />
}
