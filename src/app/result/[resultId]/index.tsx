export { ResultScreen as default } from "@/modules/game/ui/result/result-screen"
