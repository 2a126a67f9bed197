import { destination, type Logger, pino } from 'pino';
import type { Config } from './config';

const BATCH_BYTE_COUNT = 8192;
const FLUSH_INTERVAL_MS = 100;

/** Writes JSON lines to stdout in batches, without blocking requests. pino flushes the buffer on exit. */
export function createLogger({ logLevel }: Config): Logger {
  const stream = destination({ sync: false, minLength: BATCH_BYTE_COUNT, periodicFlush: FLUSH_INTERVAL_MS });
  return pino({ level: logLevel }, stream);
}
