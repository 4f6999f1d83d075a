import { orderBy } from "es-toolkit/array"
import { deburr } from "es-toolkit/string"
import type { TFunction } from "i18next"

import { getPartName } from "./part-name"
import { getSelectedParts, type Score } from "./score"

/** Puts the most recently played or imported score first. */
export function sortByRecency(scores: readonly Score[]): Score[] {
  return orderBy(scores, [(score) => score.lastPlayedAt ?? score.importedAt], ["desc"])
}

export function findLastPlayedScore(scores: readonly Score[]): Score | undefined {
  return sortByRecency(scores).find((score) => score.lastPlayedAt !== undefined)
}

/** Ignores case, accents, character width and the form of an apostrophe. */
function normalizeText(text: string): string {
  return deburr(text.normalize("NFKD"))
    .toLowerCase()
    .replace(/['‘’ʻ]/g, "")
}

/** Returns the scores whose title, composer and selected parts contain every word of `searchText`. */
export function searchScores(scores: Score[], searchText: string, t: TFunction): Score[] {
  const words = normalizeText(searchText).match(/\S+/g)
  if (words === null) return scores
  return scores.filter((score) => {
    const partNames = getSelectedParts(score).map((part) => getPartName(part, t))
    const scoreText = normalizeText([score.title, score.composer, ...partNames].join(" "))
    return words.every((word) => scoreText.includes(word))
  })
}
