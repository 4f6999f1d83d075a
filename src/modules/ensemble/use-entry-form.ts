import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { getPartName } from "@/modules/scores/part-name"
import { getEffectiveTempo } from "@/modules/scores/score"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useSetting } from "@/modules/settings/store"
import { clampBpm, nicknameSchema, roomCodeSchema } from "@protocol/fields"

import type { EntryRequest } from "./connection"
import { useEnsemble } from "./store"

interface EntryValues {
  mode: EntryRequest["type"]
  nickname: string
  code: string
}

export interface EntryForm {
  values: EntryValues
  hasNicknameError: boolean
  isSubmittable: boolean
  updateValues: (changes: Partial<EntryValues>) => void
  /** `changes` apply first, as a scanned code does. */
  submitValues: (changes?: Partial<EntryValues>) => void
}

export function useEntryForm({ score, activePart }: OpenedScore): EntryForm {
  const { t } = useTranslation()
  const enterRoom = useEnsemble((ensemble) => ensemble.enterRoom)
  const leaveRoom = useEnsemble((ensemble) => ensemble.leaveRoom)
  const [savedNickname, saveNickname] = useSetting("nickname")
  const [values, setValues] = useState<EntryValues>({
    mode: "host",
    nickname: savedNickname,
    code: "",
  })
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const isNicknameChecked = hasSubmitted || values.nickname.trim() !== ""

  function updateValues(changes: Partial<EntryValues>): void {
    // An edit cancels a pending request and clears the error of the last one.
    leaveRoom()
    setValues({ ...values, ...changes })
  }

  function submitValues(changes: Partial<EntryValues> = {}): void {
    const submittedValues = { ...values, ...changes }
    setValues(submittedValues)
    setHasSubmitted(true)
    const nickname = nicknameSchema.safeParse(submittedValues.nickname).data
    if (nickname === undefined) return

    Keyboard.dismiss()
    saveNickname(nickname)
    const member = { nickname, part: getPartName(activePart, t) }
    enterRoom(
      submittedValues.mode === "host"
        ? { type: "host", ...member, bpm: clampBpm(getEffectiveTempo(score)) }
        : { type: "join", ...member, code: submittedValues.code }
    )
  }

  return {
    values,
    hasNicknameError: isNicknameChecked && !nicknameSchema.safeParse(values.nickname).success,
    isSubmittable: values.mode === "host" || roomCodeSchema.safeParse(values.code).success,
    updateValues,
    submitValues,
  }
}
