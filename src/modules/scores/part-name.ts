import type { TFunction } from "i18next"

import type { PartChoice } from "./score"

/** An unnamed part takes the translated name of its instrument. Equal names are numbered. */
export function getPartName(part: PartChoice, t: TFunction): string {
  const { instrument, ordinal } = part
  const name = part.name === "" ? t(`instruments.${instrument}`) : part.name
  return ordinal === undefined ? name : t("scores.numberedPart", { name, number: ordinal })
}
