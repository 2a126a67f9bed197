import type { KeyValueStorage } from '@/lib/device/device-adapters';

export type StorageLimits = { maxValueBytes: number; maxTotalBytes: number };

const MEGABYTE = 1024 * 1024;

export const ANDROID_STORAGE_LIMITS: StorageLimits = {
  maxValueBytes: 2 * MEGABYTE,
  maxTotalBytes: 6 * MEGABYTE,
};

const NO_LIMITS: StorageLimits = { maxValueBytes: Infinity, maxTotalBytes: Infinity };

type Entry = { value: string; byteCount: number };

/** As on Android, a value above `maxValueBytes` is written without error but cannot be read. */
export function createMemoryStorage(limits: StorageLimits = NO_LIMITS): KeyValueStorage {
  const entries = new Map<string, Entry>();
  let totalBytes = 0;

  return {
    async getItem(key) {
      const entry = entries.get(key);
      if (entry && entry.byteCount > limits.maxValueBytes) {
        throw new Error(`Value is too large to read: key=${key}, byteCount=${entry.byteCount}`);
      }
      return entry?.value ?? null;
    },

    async setItem(key, value) {
      const byteCount = new TextEncoder().encode(value).length;
      const nextTotalBytes = totalBytes - (entries.get(key)?.byteCount ?? 0) + byteCount;
      if (nextTotalBytes > limits.maxTotalBytes) {
        throw new Error(`Storage is full: key=${key}, totalBytes=${nextTotalBytes}`);
      }
      entries.set(key, { value, byteCount });
      totalBytes = nextTotalBytes;
    },

    async removeItem(key) {
      totalBytes -= entries.get(key)?.byteCount ?? 0;
      entries.delete(key);
    },
  };
}
