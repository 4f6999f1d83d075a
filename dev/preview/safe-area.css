/*
 * react-native-safe-area-context reads its insets from the padding of a hidden element, which is
 * zero in a desktop browser. These rules give it the insets of a device of the window's size.
 */
body > div[style*="safe-area-inset-top"] {
  padding: var(--preview-safe-area) !important;
}

/* A phone with a home button. */
:root {
  --preview-safe-area: 20px 0 0;
}

/* A phone with a camera cut-out, in portrait and in landscape. */
@media (max-width: 500px) and (min-height: 750px) {
  :root {
    --preview-safe-area: 47px 0 34px;
  }
}

@media (min-width: 750px) and (max-height: 500px) {
  :root {
    --preview-safe-area: 0 47px 21px;
  }
}

/* A tablet. */
@media (min-width: 600px) and (min-height: 600px) {
  :root {
    --preview-safe-area: 24px 0 20px;
  }
}
