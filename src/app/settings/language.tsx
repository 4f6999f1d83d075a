export { LanguageScreen as default } from "@/modules/settings/ui/language-screen"
