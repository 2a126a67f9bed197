import { parseBarcode } from '@/domain/barcode';
import { normalizeGtin } from '@/domain/barcode-gtin';
import type { Clock } from '@/domain/clock';

const MIN_ABSENCE_MS = 1500;

/**
 * The camera reports a code in every frame. The returned function is true only for a code that was
 * out of view for `MIN_ABSENCE_MS`. Symbols with the same GTIN count as one code.
 */
export function createRepeatFilter(clock: Clock): (text: string) => boolean {
  const lastSeenTimesMs = new Map<string, number>();

  return (text) => {
    const barcode = parseBarcode(text);
    const key = 'code' in barcode ? normalizeGtin(barcode.code) : text;
    const currentTimeMs = clock.now().getTime();
    const lastSeenTimeMs = lastSeenTimesMs.get(key) ?? -Infinity;
    lastSeenTimesMs.set(key, currentTimeMs);
    return currentTimeMs - lastSeenTimeMs >= MIN_ABSENCE_MS;
  };
}
