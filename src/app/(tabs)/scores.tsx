export { ScoresScreen as default } from "@/modules/scores/ui/scores-screen"
