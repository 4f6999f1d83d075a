export { TunerScreen as default } from "@/modules/tuner/ui/tuner-screen"
