export { LicencesScreen as default } from "@/modules/settings/ui/licences-screen"
