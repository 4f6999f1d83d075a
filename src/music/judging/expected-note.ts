/** One attack that the score asks for. Tied notes are merged; rests and grace notes are absent. */
export interface ExpectedNote {
  /** Run time, without latency. */
  onsetMs: number
  durationMs: number
  /** Sounding MIDI pitches. Only the onset is judged unless there is exactly one. */
  pitches: readonly number[]
  /** A trill is one note, and its upper note is a right pitch too. */
  isTrill?: boolean
}
