export { VisualLatencyScreen as default } from "@/modules/calibration/ui/visual-latency-screen"
