// SEAM: its owner replaces this file.
export function UnresolvedScans(): null {
  return null;
}
