/** Real and synthetic capture share one format, so the input can be switched during a capture. */
export const CAPTURE_SAMPLE_RATE_HZ = 48_000
export const CAPTURE_FRAME_COUNT = 1024
