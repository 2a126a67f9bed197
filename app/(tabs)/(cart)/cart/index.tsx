// SEAM: its owner replaces this file.
export default function Route(): null {
  return null;
}
