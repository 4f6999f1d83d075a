import { chunk } from "es-toolkit/array"
import { memoize } from "es-toolkit/function"
import { attempt } from "es-toolkit/util"
import { z } from "zod"

import type { PartSource } from "@/music/engraving/types"
import type { Checkpoint } from "@/music/musicxml/checkpoint"
import type { Notation, Part, PartInfo, PartMeasure } from "@/music/notation/notation"

// A cache file is JSON Lines. Its first line gives the version and the length of each later line,
// so a stale or truncated file is recognised without parsing its music.

/** Increment it whenever the Notation model, or what the parser puts in it, changes. */
const CACHE_VERSION = 1
const MEASURES_PER_LINE = 8

const headerSchema = z.object({ version: z.literal(CACHE_VERSION), lineLengths: z.array(z.int()) })

/** What all the parts of a score share. */
export type Outline = Pick<Notation, "measures" | "partGroups">

export interface CachedPart extends PartSource {
  measures: PartSource["measures"] & { toArray: () => PartMeasure[] }
}

interface PartSummary {
  info: PartInfo
  measureCount: number
  emptyMeasure: PartMeasure
}

function joinLines(lines: readonly string[]): string {
  const header = { version: CACHE_VERSION, lineLengths: lines.map((line) => line.length) }
  return [JSON.stringify(header), ...lines].join("\n")
}

/** Returns no lines when `text` is stale or truncated. */
function splitLines(text: string): string[] {
  const [headerLine, ...lines] = text.split("\n")
  const header = headerSchema.safeParse(parseLine(headerLine)).data
  const isIntact = header?.lineLengths.every((length, index) => lines.at(index)?.length === length)
  return isIntact ? lines : []
}

/** The music is not checked against a schema, which would take longer than engraving it. */
function parseLine<Value>(line = ""): Value | undefined {
  const [, value] = attempt((): Value => JSON.parse(line))
  return value ?? undefined
}

export function encodeOutline({ measures, partGroups }: Outline): string {
  return joinLines([JSON.stringify({ measures, partGroups })])
}

/** Returns undefined when `text` is corrupt or of another version. */
export function decodeOutline(text: string): Outline | undefined {
  return parseLine<Outline>(splitLines(text).at(0))
}

export async function encodePart(part: Part, runCheckpoint: Checkpoint): Promise<string> {
  const { measures, ...info } = part
  const { staves, timeSignature } = measures[0]
  const summary: PartSummary = {
    info,
    measureCount: measures.length,
    emptyMeasure: { staves, timeSignature, voices: [] },
  }
  const lines = [JSON.stringify(summary)]
  for (const lineMeasures of chunk(measures, MEASURES_PER_LINE)) {
    lines.push(JSON.stringify(lineMeasures))
    await runCheckpoint()
  }
  return joinLines(lines)
}

/**
 * Returns undefined when `text` is truncated or of another version. Measures are parsed on first
 * access. Access happens during rendering, so a line that turns out to be corrupt does not throw:
 * it calls `onCorruption` and reads as empty measures.
 */
export function decodePart(text: string, onCorruption?: () => void): CachedPart | undefined {
  const [summaryLine, ...lines] = splitLines(text)
  const summary = parseLine<PartSummary>(summaryLine)
  if (summary === undefined) return undefined

  const readLine = memoize((lineIndex: number): PartMeasure[] => {
    const measures = parseLine<PartMeasure[]>(lines[lineIndex])
    if (measures !== undefined) return measures
    onCorruption?.()
    return Array.from({ length: MEASURES_PER_LINE }, () => summary.emptyMeasure)
  })

  function readMeasure(measureIndex: number): PartMeasure {
    return readLine(Math.floor(measureIndex / MEASURES_PER_LINE))[measureIndex % MEASURES_PER_LINE]
  }

  const { info, measureCount } = summary
  return {
    ...info,
    measures: {
      at: (index) => (index >= 0 && index < measureCount ? readMeasure(index) : undefined),
      toArray: () => Array.from({ length: measureCount }, (_, index) => readMeasure(index)),
    },
  }
}
