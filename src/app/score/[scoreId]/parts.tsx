export { PartsScreen as default } from "@/modules/scores/ui/parts/parts-screen"
