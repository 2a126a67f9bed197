// SEAM: its owner replaces this file.
export function useWatchListPrefetch(): void {}
