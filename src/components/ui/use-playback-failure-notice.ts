import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import type { PlaybackFailure } from "@/playback/transport-types"

import { useNotice } from "./use-notice"

/** Shows a notice each time that `failure` changes to a defined value. */
export function usePlaybackFailureNotice(failure: PlaybackFailure | undefined): void {
  const { t } = useTranslation()
  const showNotice = useNotice()
  const showFailure = useEffectEvent((reason: PlaybackFailure) =>
    showNotice({ title: t(`playback.failure.${reason}`), isError: true })
  )

  useEffect(() => {
    if (failure !== undefined) showFailure(failure)
  }, [failure])
}
