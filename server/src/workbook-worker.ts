import { parentPort, workerData } from 'node:worker_threads';
import { MaterialListError } from './material-lists/list-error';
import { readWorkbookList } from './material-lists/read-workbook';
import type { WorkerResult } from './material-lists/workbook-queue';

/** A structured clone loses an error's class and fields, so a refusal travels as data. */
async function readWorkbook(bytes: Uint8Array): Promise<WorkerResult> {
  try {
    return { rows: await readWorkbookList(Buffer.from(bytes)) };
  } catch (error) {
    if (!(error instanceof MaterialListError)) throw error;
    return { reason: error.reason, message: error.message };
  }
}

parentPort?.postMessage(await readWorkbook(workerData), []);
