import { compact } from "es-toolkit/array"
import type { TFunction } from "i18next"
import { splitGraphemes } from "unicode-segmenter/grapheme"

import { APP_NAME } from "@/localization/app-name"
import type { Formatters } from "@/localization/formatters"
import { JUDGMENTS } from "@/music/judging/scoring"

import { type GameResult, MAX_STAR_COUNT, truncateAccuracy } from "../game-result"

const STICKER_KEYS = ["1", "2", "3", "4", "5"] as const
/** These limits keep the QR code's modules large enough to scan. */
const MAX_TITLE_BYTE_COUNT = 60
const MAX_PART_NAME_BYTE_COUNT = 24

/** A result as the text that both card styles print. */
export interface CardContent {
  title: string
  composer: string | undefined
  /** The part, the tempo and, if pitch was not judged, that fact. */
  details: string
  accuracy: string
  stars: number
  counts: { label: string; value: string }[]
  stickerText: string
  date: string | undefined
  /** The plain text in the QR code. */
  summary: string
}

interface ContentOptions {
  isDateShown: boolean
  t: TFunction
  formatters: Formatters
}

/** Keeps the whole graphemes that fit in `maxByteCount` bytes of UTF-8. */
function truncateText(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder()
  let prefix = ""
  for (const grapheme of splitGraphemes(text)) {
    if (encoder.encode(prefix + grapheme).length > maxByteCount) return `${prefix.trimEnd()}…`
    prefix += grapheme
  }
  return text
}

export function buildCardContent(result: GameResult, options: ContentOptions): CardContent {
  const { isDateShown, t, formatters } = options
  const { title, composer, partName, stars } = result
  const accuracy = formatters.formatPercent(truncateAccuracy(result.accuracy))
  const playedAt = new Date(result.playedAt)
  const date = isDateShown ? formatters.formatDate(playedAt, "dateAndTime") : undefined
  const conditions = compact([
    formatters.formatTempo(result.tempoBpm),
    result.rhythmOnly && t("result.rhythmOnly"),
  ])
  const summaryLines = compact([
    APP_NAME,
    truncateText(title, MAX_TITLE_BYTE_COUNT),
    [truncateText(partName, MAX_PART_NAME_BYTE_COUNT), ...conditions].join(" · "),
    `${accuracy} ${"★".repeat(stars).padEnd(MAX_STAR_COUNT, "☆")}`,
    date,
  ])

  return {
    title,
    composer,
    details: formatters.joinDetails([partName, ...conditions]),
    accuracy,
    stars,
    counts: JUDGMENTS.map((judgment) => ({
      label: t(`game.judgments.${judgment}`),
      value: formatters.formatNumber(result[judgment]),
    })),
    stickerText: t(`share.stickers.${STICKER_KEYS[stars - 1]}`),
    date,
    summary: summaryLines.join("\n"),
  }
}
