import { execFileSync } from "node:child_process"

import { SAMPLE_RATE_HZ } from "./signal"

const PCM_FORMAT = ["-f", "f32le", "-ac", "1", "-ar", String(SAMPLE_RATE_HZ)]
/** `bitexact` omits the random stream serial number, so equal audio gives equal files. */
const VORBIS_FORMAT = ["-c:a", "libvorbis", "-q:a", "5", "-fflags", "+bitexact"]
const MAX_OUTPUT_BYTES = 64_000_000

function runFfmpeg(options: string[], input?: Float32Array): Float32Array {
  const outputBytes = execFileSync("ffmpeg", ["-v", "error", "-y", ...options], {
    input,
    maxBuffer: MAX_OUTPUT_BYTES,
  })
  return new Float32Array(new Uint8Array(outputBytes).buffer)
}

/** Decodes the first channel only: mixing two spaced microphones would cancel partials. */
export function decodeAudioFile(filePath: string): Float32Array {
  return runFfmpeg(["-i", filePath, "-af", "pan=mono|c0=c0", ...PCM_FORMAT, "-"])
}

export function applyAudioFilter(samples: Float32Array, filter: string): Float32Array {
  return runFfmpeg([...PCM_FORMAT, "-i", "-", "-af", filter, ...PCM_FORMAT, "-"], samples)
}

export function encodeVorbisFile(filePath: string, samples: Float32Array): void {
  runFfmpeg([...PCM_FORMAT, "-i", "-", ...VORBIS_FORMAT, filePath], samples)
}
