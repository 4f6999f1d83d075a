export { PastResultsScreen as default } from "@/modules/score-detail/ui/past-results-screen"
