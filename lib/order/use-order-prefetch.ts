// SEAM: its owner replaces this file.
export function useOrderPrefetch(): void {}
