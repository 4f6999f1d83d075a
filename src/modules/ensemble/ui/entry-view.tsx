import QrCode01Icon from "@hugeicons/core-free-icons/QrCode01Icon"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { KeyboardAvoidingView, View } from "react-native"
import { countGraphemes } from "unicode-segmenter/grapheme"

import { Cover } from "@/components/cover/cover"
import { Button } from "@/components/ui/button"
import { StackHeader } from "@/components/ui/header"
import { ScreenContent, ScreenFooter } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { Text } from "@/components/ui/text"
import { TextField } from "@/components/ui/text-field"
import { useFormatters } from "@/localization/formatters"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { NICKNAME_LENGTH_RANGE } from "@protocol/fields"

import { useEnsemble } from "../store"
import type { EntryForm } from "../use-entry-form"
import { PartField } from "./part-field"
import { RoomCodeField } from "./room-code-field"
import { ScanView } from "./scan-view"

const MODES = ["host", "join"] as const

interface EntryViewProps {
  openedScore: OpenedScore
  form: EntryForm
}

function ScoreHeading({ title }: { title: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-3 py-2">
      <Cover title={title} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail">{t("ensemble.privacy")}</Text>
      </View>
    </View>
  )
}

function NicknameField({ form, onFocus }: { form: EntryForm; onFocus: () => void }): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const characterCount = countGraphemes(form.values.nickname.trim())
  return (
    <TextField
      label={t("ensemble.nickname")}
      value={form.values.nickname}
      onChangeText={(nickname) => form.updateValues({ nickname })}
      suffix={`${formatNumber(characterCount)}/${formatNumber(NICKNAME_LENGTH_RANGE.max)}`}
      errorMessage={
        form.hasNicknameError ? t("ensemble.nicknameInvalid", NICKNAME_LENGTH_RANGE) : undefined
      }
      onFocus={onFocus}
      autoCorrect={false}
      enterKeyHint="done"
    />
  )
}

export function EntryView({ openedScore, form }: EntryViewProps): ReactNode {
  const { values, updateValues, submitValues } = form
  const { t } = useTranslation()
  const isConnecting = useEnsemble((ensemble) => ensemble.isActive)
  const isCodeUnknown = useEnsemble((ensemble) => ensemble.failure === "unknownCode")
  const [isScanning, setIsScanning] = useState(false)
  const [isCodeFocused, setIsCodeFocused] = useState(false)

  function joinScannedRoom(code: string): void {
    setIsScanning(false)
    submitValues({ code })
  }

  if (isScanning) return <ScanView onCode={joinScannedRoom} onClose={() => setIsScanning(false)} />

  return (
    <>
      <StackHeader title={t("scoreDetail.ensemble")} />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScreenContent isPinnedToEnd={isCodeFocused} className="gap-5">
          <ScoreHeading title={openedScore.score.title} />
          <SegmentedControl
            label={t("scoreDetail.ensemble")}
            options={MODES.map((mode) => ({ value: mode, label: t(`ensemble.${mode}`) }))}
            value={values.mode}
            onChange={(mode) => updateValues({ mode })}
          />
          <NicknameField form={form} onFocus={() => setIsCodeFocused(false)} />
          <PartField {...openedScore} />
          {values.mode === "join" && (
            <>
              <RoomCodeField
                code={values.code}
                isUnknown={isCodeUnknown}
                onChange={(code) => updateValues({ code })}
                onFocus={() => setIsCodeFocused(true)}
              />
              <Button
                label={t("ensemble.scanner.title")}
                icon={QrCode01Icon}
                variant="secondary"
                isDisabled={isConnecting}
                onPress={() => setIsScanning(true)}
              />
            </>
          )}
        </ScreenContent>
        <ScreenFooter>
          <Button
            label={t(values.mode === "host" ? "ensemble.openRoom" : "ensemble.join")}
            isDisabled={!form.isSubmittable}
            isLoading={isConnecting}
            onPress={() => submitValues()}
            className="flex-1"
          />
        </ScreenFooter>
      </KeyboardAvoidingView>
    </>
  )
}
