import { ImportError } from "../import-error"

const DECLARATION_PATTERN = /<!ENTITY\s+([\w.-]+)\s+("[^"]*"|'[^']*')/g
const REFERENCE_PATTERN = /&([\w.-]+);/g
const MAX_EXPANDED_LENGTH = 1_000_000

/** Expands the entities that the DOCTYPE defines inline, without recursion. No file is read. */
export function expandDoctypeEntities(xml: string): string {
  const prolog = xml.substring(0, xml.indexOf("<score-"))
  const valuesByName = new Map<string, string>()
  for (const [, name, quotedValue] of prolog.matchAll(DECLARATION_PATTERN)) {
    valuesByName.set(name, quotedValue.slice(1, -1))
  }
  if (valuesByName.size === 0) return xml

  let expandedLength = 0
  return xml.replace(REFERENCE_PATTERN, (reference, name: string) => {
    const value = valuesByName.get(name) ?? reference
    expandedLength += value.length
    if (expandedLength > MAX_EXPANDED_LENGTH) {
      throw new ImportError(
        "file_too_large",
        `entities expand past ${MAX_EXPANDED_LENGTH} characters`
      )
    }
    return value
  })
}
