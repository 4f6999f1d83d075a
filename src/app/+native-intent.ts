export { redirectSystemPath } from "@/services/native/redirect-system-path"
