/* A phone draws neither a focus ring inside a text field nor a scrollbar that takes up width. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}

/* react-native-safe-area-context reads the insets from this element. The device frame sets them. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--safe-area-top, env(safe-area-inset-top)) !important;
  padding-bottom: var(--safe-area-bottom, env(safe-area-inset-bottom)) !important;
}
