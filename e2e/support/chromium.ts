import type { LaunchOptions } from "@playwright/test"
import which from "which"

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync("chromium", { nothrow: true }) ??
    which.sync("chromium-browser", { nothrow: true })
  if (executablePath === null) {
    throw new Error("chromium is not on PATH; install it or set CHROMIUM_PATH to its executable")
  }
  return { executablePath, args: ["--autoplay-policy=no-user-gesture-required"] }
}
