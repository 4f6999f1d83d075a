import { readFile } from "node:fs/promises"
import path from "node:path"

import { z } from "zod"

import type { InputBuffer } from "@/music/detection/audio-input"

import { readWav } from "./read-wav"

const scoreSchema = z.object({
  isChordal: z.boolean(),
  /** "recorded" for a human performance. */
  origin: z.string().optional(),
  notes: z.array(
    z.object({
      onsetMs: z.number(),
      durationMs: z.number(),
      pitches: z.array(z.number()),
      expected: z.string().optional(),
    })
  ),
})

interface Clip extends z.infer<typeof scoreSchema> {
  recording: InputBuffer
}

/** Reads NAME.wav and the score in NAME.json beside it. */
export async function readClip(wavPath: string): Promise<Clip> {
  const { dir, name } = path.parse(wavPath)
  const recording = await readWav(wavPath)
  const scoreText = await readFile(path.join(dir, `${name}.json`), "utf8")
  return { ...scoreSchema.parse(JSON.parse(scoreText)), recording }
}
