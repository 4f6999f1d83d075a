/* Corrections for components that are laid out correctly on a phone but not in a browser. */

/* A phone falls back to its system font for scripts that Inter lacks; a browser picks a serif. */
:root {
  --fallback-fonts:
    "Noto Sans Arabic", "Noto Sans Bengali", "Noto Sans Devanagari", "Noto Sans Hebrew",
    "Noto Sans Thai", system-ui, sans-serif;
  --font-normal: "Inter_400Regular", var(--fallback-fonts);
  --font-medium: "Inter_500Medium", var(--fallback-fonts);
  --font-semibold: "Inter_600SemiBold", var(--fallback-fonts);
  --font-bold: "Inter_700Bold", var(--fallback-fonts);
}

/* The fallback font takes the weight of the Inter file on a phone. */
.font-semibold,
.font-bold {
  font-weight: 600 !important;
  font-synthesis: none;
}

/* React Native mirrors left and right alignment in a right-to-left layout. */
:dir(rtl) > .text-left {
  text-align: right;
}

:dir(rtl) > .text-right {
  text-align: left;
}

/* Text shrinks below its longest word on a phone, which breaks the word. */
@layer base {
  [dir="auto"] {
    min-width: 0;
    max-width: 100%;
  }
}

/* An input takes the layout's direction on a phone, and that of its text in a browser. */
input[dir="auto"] {
  direction: inherit;
}

/* Reanimated leaves the dialog's entering wrapper absolutely positioned, outside the viewport. */
div:has(> div > .dialog__content) {
  position: relative !important;
  inset: auto !important;
  width: auto !important;
  height: auto !important;
}

/* The thumb is animated through `start`, which is not a CSS property. */
.switch__thumb {
  inset-inline: 2px auto !important;
  transition: inset-inline-start 150ms;
}

[aria-checked="true"] .switch__thumb {
  inset-inline-start: 22px !important;
}

/* InputOTP hides its real input with properties that a browser ignores. */
.input-otp__root input {
  opacity: 0 !important;
}

/* HeroUI's Button parses this colour in JavaScript, and a browser leaves its color-mix() unresolved. */
:root {
  --color-default-hover: var(--border);
}

/* Swipeable places its actions by I18nManager.isRTL, which is always false in a browser. */
:dir(rtl):has(> .bg-danger-fill[aria-hidden="true"]) {
  direction: ltr;
}

/* An outline is solid by default on a phone, and absent by default in a browser. */
.input-otp__slot--is-active,
.input-otp__slot--is-invalid {
  outline-style: solid;
}

/* On a phone, a double tap or a drag selects no text. */
#root:not(:has(.preview-page)) {
  user-select: none;
}

/* A covered screen keeps its layout on a phone. Without one, a list mounts all its rows. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's line-breaking strategies keep a single word from ending a heading. */
[role="heading"].text-center {
  text-wrap-style: balance;
}

/* A phone draws no focus ring of its own; a browser's is black. */
input:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

/* A native sheet adds the home indicator's inset below its content. */
.bottom-sheet__content {
  padding-bottom: 34px !important;
}
