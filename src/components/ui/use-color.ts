import { useCSSVariable } from "uniwind"

/** The colour tokens of global.css. */
export type ColorToken =
  | "accent"
  | "accent-foreground"
  | "background"
  | "bezel"
  | "border"
  | "danger"
  | "danger-foreground"
  | "default"
  | "display"
  | "foreground"
  | "link"
  | "muted"
  | "star"
  | "streak"
  | "success"
  | "surface"
  | "tint"
  | "track"
  | "warning"

/** Resolves `token` in the current theme, for props that take no class name. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`))
}
