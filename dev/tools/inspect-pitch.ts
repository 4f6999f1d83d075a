import { round } from "es-toolkit/math"

import { inspectFiles } from "./inspect-files"
import { readWav } from "./read-wav"
import { trackRecording } from "./stream-recording"

void inspectFiles("npm run -s inspect:pitch -- FILE.wav...", async (file) => {
  const frames = trackRecording(await readWav(file)).map(({ timeMs, frequencyHz }) => [
    round(timeMs, 1),
    frequencyHz === null ? null : round(frequencyHz, 4),
  ])
  console.log(JSON.stringify({ file, frames }))
})
