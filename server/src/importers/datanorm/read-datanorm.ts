import { ImportError } from '../import-error';
import type { ProductRecord } from '../product-record';
import type { ReaderContext } from '../reader-context';
import { readText, type SourceFile } from '../source-file';
import { type DatanormLine, readLines } from './datanorm-line';
import { Delivery } from './delivery';
import { type DatanormVersion, inferVersion, isHeader, readHeaderVersion } from './file-version';
import { VERSION_4_READERS } from './version-4';
import { VERSION_5_READERS } from './version-5';

const READERS_BY_VERSION = { 4: VERSION_4_READERS, 5: VERSION_5_READERS };
const DOS_END_OF_FILE = '\x1a';
const PRICE_FILE_NAME = /(preis|price)[^/]*$/i;

/** The field counts of complete version 4 records. A P record may hold one block only. */
const COMPLETE_FIELD_COUNTS: Record<string, number> = { A: 13, B: 16, T: 10, D: 7, P: 11, S: 6 };

type FileSummary = {
  headerVersion?: DatanormVersion;
  recordCount: number;
  lastRecord: DatanormLine;
  hasFinalLineBreak: boolean;
  hasEndOfFileMark: boolean;
};

function isEndRecord(line: DatanormLine): boolean {
  return line.recordType === 'E' && /^\d*$/.test(line.getText(2));
}

function stageRecord(line: DatanormLine, version: DatanormVersion, delivery: Delivery): void {
  const { recordType } = line;
  if (!/^[A-Z]$/.test(recordType)) throw line.createFieldError(1, 'record type', 'one letter');
  const readRecord = READERS_BY_VERSION[version][recordType];
  if (readRecord) readRecord(line, delivery);
  else if (!isEndRecord(line)) delivery.countSkipped(`DATANORM ${recordType} records`);
}

async function stageFile(file: SourceFile, delivery: Delivery, context: ReaderContext): Promise<FileSummary> {
  let headerVersion: DatanormVersion | undefined;
  let lastRecord: DatanormLine | undefined;
  let recordCount = 0;
  let hasFinalLineBreak = false;
  let hasEndOfFileMark = false;

  async function* readTextWithoutMark(): AsyncGenerator<string> {
    for await (const chunk of readText(file, context.reportProgress)) {
      hasEndOfFileMark ||= chunk.includes(DOS_END_OF_FILE);
      yield chunk.replaceAll(DOS_END_OF_FILE, '');
    }
  }

  function stageLine(line: DatanormLine): void {
    const isBlank = /^[\s;]*$/.test(line.text);
    hasFinalLineBreak = isBlank;
    if (isBlank) return;
    lastRecord = line;
    recordCount += 1;
    if (isHeader(line)) headerVersion = readHeaderVersion(line);
    else stageRecord(line, headerVersion ?? inferVersion(line), delivery);
  }

  for await (const lines of readLines(readTextWithoutMark(), file.name)) lines.forEach(stageLine);
  if (!lastRecord) throw new ImportError('The file is empty', { fileName: file.name });
  return { headerVersion, recordCount, lastRecord, hasFinalLineBreak, hasEndOfFileMark };
}

function findTruncationReason(summary: FileSummary): string | null {
  const { lastRecord, recordCount } = summary;
  if (isEndRecord(lastRecord)) {
    // Some suppliers do not count the V and E records, so a lower count indicates no truncation.
    const statedCount = Number(lastRecord.getText(2));
    return statedCount > recordCount
      ? `its E record counts ${statedCount} records, not ${recordCount}`
      : null;
  }
  if (summary.hasEndOfFileMark) return null;
  if (summary.headerVersion === 5) return 'it has no E record';
  const isComplete = lastRecord.fieldCount >= (COMPLETE_FIELD_COUNTS[lastRecord.recordType] ?? 0);
  return summary.hasFinalLineBreak || isComplete ? null : 'it ends inside a record';
}

function validateCompleteness(summary: FileSummary): void {
  const reason = findTruncationReason(summary);
  if (reason === null) return;
  throw new ImportError(
    `The file looks truncated: ${reason}. Get the complete file, or add --force`,
    summary.lastRecord.location,
  );
}

/** Reads the files of one delivery. Price files go last, because they override the articles' prices. */
export async function* readDatanorm(
  files: SourceFile[],
  context: ReaderContext,
): AsyncGenerator<ProductRecord> {
  const priceFiles = files.filter((file) => PRICE_FILE_NAME.test(file.name));
  const otherFiles = files.filter((file) => !priceFiles.includes(file));
  const delivery = new Delivery(context);
  try {
    for (const file of [...otherFiles, ...priceFiles]) {
      const summary = await stageFile(file, delivery, context);
      if (context.requiresCompleteFiles) validateCompleteness(summary);
    }
    yield* delivery.readRecords();
  } finally {
    delivery.close();
  }
}
