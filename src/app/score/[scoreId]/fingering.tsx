export { FingeringScreen as default } from "@/modules/fingering/ui/fingering-screen"
