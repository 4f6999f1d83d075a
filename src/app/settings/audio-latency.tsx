export { AudioLatencyScreen as default } from "@/modules/calibration/ui/audio-latency-screen"
