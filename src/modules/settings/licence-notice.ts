export interface LicenceNotice {
  name: string
  /** An SPDX identifier. */
  licence: string
  text: string
}

/** Joins the lines within each paragraph: licence files are wrapped wider than a phone. */
export function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n")
}
