export { EnsembleScreen as default } from "@/modules/ensemble/ui/ensemble-screen"
