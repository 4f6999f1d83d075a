export { MetronomeScreen as default } from "@/modules/metronome/ui/metronome-screen"
