export { GameScreen as default } from "@/modules/game/ui/game-screen"
