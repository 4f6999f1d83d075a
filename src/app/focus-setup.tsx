export { FocusSetupScreen as default } from "@/modules/focus-mode/ui/focus-setup-screen"
