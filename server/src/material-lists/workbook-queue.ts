import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { WORKBOOK_WORKER_PATH } from '../paths';
import { MaterialListError } from './list-error';
import type { ListRow } from './list-item';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

export type WorkerResult = { rows: ListRow[] } | Pick<MaterialListError, 'reason' | 'message'>;

/** The bytes decide the format, because phones label a CSV file as text, as Excel or as unknown. */
export function isWorkbook(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

async function readInWorker(bytes: Buffer): Promise<ListRow[]> {
  const worker = new Worker(WORKBOOK_WORKER_PATH, { workerData: bytes });
  const result: WorkerResult = (await once(worker, 'message'))[0];
  if ('reason' in result) throw new MaterialListError(result.reason, result.message);
  return result.rows;
}

/**
 * Reads xlsx files in a worker thread, because read-excel-file parses a whole file without yielding.
 * It reads one at a time, which bounds the memory.
 */
export class WorkbookQueue {
  private lastRead: Promise<unknown> = Promise.resolve();

  /** Resolves to no rows if `isAborted` returns true before the read starts. */
  readList(bytes: Buffer, isAborted: () => boolean): Promise<ListRow[]> {
    const read = this.lastRead.then(() => (isAborted() ? [] : readInWorker(bytes)));
    this.lastRead = Promise.allSettled([read]);
    return read;
  }
}
