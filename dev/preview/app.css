/* A phone draws neither a focus ring inside a text field nor a scrollbar that takes up width. */
input,
textarea {
  outline: none;
}

input {
  text-overflow: ellipsis;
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

/* The web header draws Android's back arrow. The centered title goes with the chevron of iOS. */
div[style*='back-icon.'] {
  background-image: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path d='M15.5 5.25 8.75 12l6.75 6.75' fill='none' stroke='black' stroke-width='2.25' stroke-linecap='round' stroke-linejoin='round'/></svg>") !important;
}

/* A native header truncates a long title. The web header would draw it over its buttons. */
div[style*='max-width']:has(> h1) {
  flex-shrink: 1;
}

div:has(+ div[style*='max-width'] > h1),
div[style*='max-width']:has(> h1) + div {
  min-width: min-content;
}

/* A browser would scroll a sheet's hidden overflow to an autofocused field and displace the sheet. */
[aria-modal='true']:not([role]) > div {
  overflow: clip !important;
}

/* A covered screen keeps its layout, as on a phone. With rows of height 0, a list renders all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
