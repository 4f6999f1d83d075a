import type { TFunction } from "i18next"

import type { ScorePart } from "./score"

/** An unnamed part takes the translated name of its instrument. */
export function getPartName(part: Pick<ScorePart, "name" | "instrument">, t: TFunction): string {
  return part.name === "" ? t(`instruments.${part.instrument}`) : part.name
}
