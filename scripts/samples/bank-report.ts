import { statSync } from "node:fs"
import path from "node:path"

import { median, round, sumBy } from "es-toolkit/math"
import { mapValues } from "es-toolkit/object"

import { reportMeasurement } from "../../bench/measurement"
import { type BuiltSample, SAMPLES_DIRECTORY } from "./sample-builder"

const MAX_TUNING_ERROR_CENTS = 5

/** A sample with no measurable period, whose error is NaN, counts as mistuned. */
function isMistuned({ tuningErrorCents }: BuiltSample): boolean {
  return tuningErrorCents !== undefined && !(Math.abs(tuningErrorCents) <= MAX_TUNING_ERROR_CENTS)
}

function getLoudnessLufs(samples: BuiltSample[]): number {
  return median(samples.map(({ loudnessLufs }) => loudnessLufs))
}

function getSizeBytes({ sample }: BuiltSample): number {
  return statSync(path.join(SAMPLES_DIRECTORY, sample.path)).size
}

function summarizeInstrument(samples: BuiltSample[]): Record<string, number | string> {
  return {
    files: samples.length,
    LUFS: round(getLoudnessLufs(samples), 1),
    "slowest attack (ms)": round(Math.max(...samples.map(({ attackMs }) => attackMs))),
    "mistuned (key: cents)": samples
      .filter(isMistuned)
      .map(({ sample, tuningErrorCents }) => `${sample.key}: ${tuningErrorCents?.toFixed(0)}`)
      .join(", "),
  }
}

/** Prints the measurements of a bank, keyed by instrument, beside their targets. */
export function reportBank(bank: Record<string, BuiltSample[]>): void {
  console.table(mapValues(bank, summarizeInstrument))
  const samples = Object.values(bank).flat()
  const pitchedSamples = samples.filter(({ tuningErrorCents }) => tuningErrorCents !== undefined)
  const loudnessesLufs = Object.values(bank).map(getLoudnessLufs)
  const measurements = [
    {
      name: "Loudest minus quietest instrument",
      value: Math.max(...loudnessesLufs) - Math.min(...loudnessesLufs),
      unit: "dB",
      target: { max: 3 },
    },
    {
      name: `Pitched samples within ${MAX_TUNING_ERROR_CENTS} cents, of ${pitchedSamples.length}`,
      value: 100 * (1 - samples.filter(isMistuned).length / pitchedSamples.length),
      unit: "%",
      target: { min: 95 },
    },
    {
      name: "Largest step at a loop point, relative to the peak",
      value: Math.max(...samples.map(({ loopStepDb }) => loopStepDb ?? -Infinity)),
      unit: "dB",
      target: { max: -40 },
    },
    {
      name: `Size of ${samples.length} files`,
      value: sumBy(samples, getSizeBytes) / 1e6,
      unit: "MB",
      target: { max: 10 },
    },
  ]
  measurements.forEach(reportMeasurement)
}
