import { readFile } from "node:fs/promises"

import { WaveFile } from "wavefile"
import { z } from "zod"

import type { InputBuffer } from "@/music/detection/audio-input"

const formatSchema = z.object({ sampleRate: z.int().positive(), numChannels: z.int().positive() })

/** Reads a WAV file of any bit depth, and mixes its channels to mono. */
export async function readWav(filePath: string): Promise<InputBuffer> {
  const wav = new WaveFile(await readFile(filePath))
  wav.toBitDepth("32f")
  const { sampleRate, numChannels } = formatSchema.parse(wav.fmt)
  const interleaved = wav.getSamples(true)
  const samples = new Float32Array(Math.floor(interleaved.length / numChannels))
  for (let index = 0; index < interleaved.length; index++) {
    samples[Math.floor(index / numChannels)] += interleaved[index] / numChannels
  }
  return { samples, sampleRateHz: sampleRate }
}
