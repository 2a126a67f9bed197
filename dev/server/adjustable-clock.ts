import type { Clock } from '@/domain/clock';

export type AdjustableClock = Clock & { setOffset: (offsetMs: number) => void };

/** Returns a clock that keeps running at an offset from the system time. */
export function createAdjustableClock(): AdjustableClock {
  let currentOffsetMs = 0;
  return {
    now: () => new Date(Date.now() + currentOffsetMs),
    setOffset: (offsetMs) => {
      currentOffsetMs = offsetMs;
    },
  };
}
