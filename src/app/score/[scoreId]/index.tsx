export { ScoreDetailScreen as default } from "@/modules/score-detail/ui/score-detail-screen"
