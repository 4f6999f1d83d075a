export { CrashScreen as ErrorBoundary } from "@/shell/crash-screen"
export { RootLayout as default } from "@/shell/root-layout"

/** Keeps the tabs below any screen that a link or a shared file opens. */
export const unstable_settings = { anchor: "(tabs)" }
