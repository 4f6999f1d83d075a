import { readFile } from "node:fs/promises"

import { WaveFile } from "wavefile"
import { z } from "zod"

import type { InputBuffer } from "@/music/detection/audio-input"

const FLOAT_SUBFORMAT = 3

const formatSchema = z.object({
  sampleRate: z.int().positive(),
  numChannels: z.int().positive(),
  subformat: z.array(z.number()),
})
const dataSchema = z.object({ samples: z.instanceof(Uint8Array) })

/** wavefile takes the floats in an extensible WAV file, which ffmpeg writes, for integers. */
function getExtensibleFloats(wav: WaveFile): Float32Array | Float64Array {
  const { buffer } = new Uint8Array(dataSchema.parse(wav.data).samples)
  return wav.bitDepth === "64" ? new Float64Array(buffer) : new Float32Array(buffer)
}

function convertToFloats(wav: WaveFile): Float64Array {
  wav.toBitDepth("32f")
  return wav.getSamples(true)
}

/** Reads a WAV file of any bit depth, and mixes its channels to mono. */
export async function readWav(filePath: string): Promise<InputBuffer> {
  const wav = new WaveFile(await readFile(filePath))
  const { sampleRate, numChannels, subformat } = formatSchema.parse(wav.fmt)
  const interleaved =
    subformat[0] === FLOAT_SUBFORMAT ? getExtensibleFloats(wav) : convertToFloats(wav)
  const samples = new Float32Array(Math.floor(interleaved.length / numChannels))
  for (let index = 0; index < interleaved.length; index++) {
    samples[Math.floor(index / numChannels)] += interleaved[index] / numChannels
  }
  return { samples, sampleRateHz: sampleRate }
}
