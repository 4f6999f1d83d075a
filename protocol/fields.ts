import { clamp } from "es-toolkit/math"
import { countGraphemes } from "unicode-segmenter/grapheme"
import { z } from "zod"

/** Includes the leader. */
export const MAX_MEMBER_COUNT = 60
export const ROOM_CODE_LENGTH = 6
/** In graphemes, so an emoji or a letter with its accents counts once. */
export const NICKNAME_LENGTH_RANGE = { min: 1, max: 16 }
/** Wider than the tempo field's range, because a score's own tempo can lie outside that. */
const BPM_RANGE = { min: 1, max: 1000 }

/** Bounds the member list: one grapheme can hold any number of code points. */
const MAX_TEXT_LENGTH = 256

export const roomCodeSchema = z.string().length(ROOM_CODE_LENGTH).regex(/^\d+$/)

export const nicknameSchema = z
  .string()
  .trim()
  .min(NICKNAME_LENGTH_RANGE.min)
  .max(MAX_TEXT_LENGTH)
  .refine((nickname) => countGraphemes(nickname) <= NICKNAME_LENGTH_RANGE.max)

/** A part name comes from a file and not from the user, so a long one is cut, not refused. */
export const partSchema = z
  .string()
  .overwrite((part) => Array.from(part).slice(0, MAX_TEXT_LENGTH).join(""))

export const bpmSchema = z.number().min(BPM_RANGE.min).max(BPM_RANGE.max)

export function clampBpm(bpm: number): number {
  return clamp(bpm, BPM_RANGE.min, BPM_RANGE.max)
}
