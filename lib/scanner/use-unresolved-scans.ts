// SEAM: its owner replaces this file.
export function useUnresolvedScans(): unknown[] { return []; }
