export { LogScreen as default } from "@/modules/practice-log/ui/log-screen"
