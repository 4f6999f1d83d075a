export { PrivacyScreen as default } from "@/modules/settings/ui/privacy-screen"
