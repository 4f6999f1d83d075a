/** The selectors under which the dark theme's tokens, and the aliases of them, are declared. */
const ROOT_SELECTORS = new Set([":root", ":root, :host", ":root:where(.dark, .dark *)"])

function extendRules(rules: CSSRuleList): void {
  for (const rule of rules) {
    if (rule instanceof CSSLayerBlockRule) extendRules(rule.cssRules)
    if (rule instanceof CSSStyleRule && ROOT_SELECTORS.has(rule.selectorText)) {
      rule.selectorText += ", div.dark"
    }
  }
}

/**
 * Makes `<ScopedTheme theme="dark">` work as on a phone. In a browser, Uniwind scopes only HeroUI's
 * default tokens; the app's own, and every `--color-*` alias, are resolved at the root.
 */
export function extendTokensToScopedTheme(): void {
  for (const styleSheet of document.styleSheets) extendRules(styleSheet.cssRules)
}
