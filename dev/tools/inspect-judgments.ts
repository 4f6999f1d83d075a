import { inspectFiles } from "./inspect-files"
import { readClip } from "./read-clip"
import { judgeRecording } from "./stream-recording"

void inspectFiles("npm run -s inspect:judgments -- CLIP.wav...", async (file) => {
  const { recording, notes, isChordal } = await readClip(file)
  const results = judgeRecording(recording, notes, { isRhythmOnly: isChordal })
  console.log(JSON.stringify({ file, judgments: results.map((result) => result.judgment) }))
})
