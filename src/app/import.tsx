export { ImportScreen as default } from "@/modules/score-import/ui/import-screen"
