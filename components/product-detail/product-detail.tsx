// SEAM: its owner replaces this file.
/** The whole screen. With isEmbedded it is a SplitView's detail pane and draws its own actions. */
export function ProductDetail(_props: { articleNumber: string; isEmbedded?: boolean }): null {
  return null;
}
