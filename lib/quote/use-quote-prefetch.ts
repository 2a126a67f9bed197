// SEAM: its owner replaces this file.
export function useQuotePrefetch(): void {}
