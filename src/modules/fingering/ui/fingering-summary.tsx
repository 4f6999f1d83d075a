import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { formatNoteWithOctave } from "@/localization/note-names"

import { describeHand, describeRange, describeStop, describeString } from "../description"
import type { Fingering, StringInstrument } from "../types"
import { NoteNames } from "./note-names"

interface FingeringSummaryProps {
  instrument: StringInstrument
  fingering: Fingering
}

function NoteSummary({ instrument, fingering }: FingeringSummaryProps): ReactNode {
  const { t } = useTranslation()
  const [stop] = fingering.stops
  return (
    <>
      <NoteNames fingering={fingering} />
      <Text variant="strong" className="text-[18px] leading-[24px]">
        {describeString(instrument, stop.stringIndex, t)}
      </Text>
      {describeStop(instrument, stop, t).map((line) => (
        <Text key={line} className="text-muted">
          {line}
        </Text>
      ))}
    </>
  )
}

function ChordSummary({ instrument, fingering }: FingeringSummaryProps): ReactNode {
  const { t } = useTranslation()
  const stops = [...fingering.stops].sort((left, right) => right.stringIndex - left.stringIndex)
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {stops.map((stop) => (
        <View key={stop.stringIndex} className="w-[124px] max-w-full grow">
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="strong" className="font-bold">
              {formatNoteWithOctave(stop.note.pitch, t)}
            </Text>
            <Text variant="detail" className="text-foreground">
              {describeString(instrument, stop.stringIndex, t)}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-x-2">
            {describeStop(instrument, stop, t).map((line) => (
              <Text key={line} variant="detail">
                {line}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </View>
  )
}

function FailureSummary({ instrument, fingering }: FingeringSummaryProps): ReactNode {
  const { t } = useTranslation()
  const isOutOfRange = fingering.status === "out-of-range"
  return (
    <>
      <NoteNames fingering={fingering} />
      <Text variant="strong" className="text-warning">
        {t(isOutOfRange ? "fingering.outOfRange" : "fingering.unplayableChord")}
      </Text>
      <Text variant="detail">
        {isOutOfRange ? describeRange(instrument, t) : t("fingering.unplayableChordHint")}
      </Text>
    </>
  )
}

/** Says in words what the diagram shows. */
export function FingeringSummary(props: FingeringSummaryProps): ReactNode {
  const { t } = useTranslation()
  const { instrument, fingering } = props
  if (fingering.status !== "playable") return <FailureSummary {...props} />
  const hand = describeHand(instrument, fingering, t)
  return (
    <>
      {fingering.stops.length === 1 ? <NoteSummary {...props} /> : <ChordSummary {...props} />}
      {hand !== undefined && <Text className="text-muted">{hand}</Text>}
    </>
  )
}
