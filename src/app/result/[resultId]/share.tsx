export { ShareScreen as default } from "@/modules/results/share/share-screen"
