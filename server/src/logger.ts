import { destination, type Logger, pino } from 'pino';
import type { Config } from './config';

/** Writes JSON lines to stdout without blocking requests. pino flushes the buffer on exit. */
export function createLogger({ logLevel }: Config): Logger {
  return pino({ level: logLevel }, destination({ sync: false }));
}
