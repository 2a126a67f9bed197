import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream';
import { crc32, createGunzip } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { decodeText, detectEncoding } from '../text-files/decode-text';
import { ImportError } from './import-error';
import type { ReaderContext } from './reader-context';

const GZIP_EXTENSION = /\.gz$/i;
const ZIP_EXTENSION = /\.zip$/i;

type ProgressListener = ReaderContext['reportProgress'];

/** A plain file, a gzip file or a zip entry. It can be read more than once. */
export type SourceFile = {
  /** The name for messages, such as "delivery.zip/DATANORM.001". */
  name: string;
  /** The directory of the file, which for a zip entry includes the archive's path. */
  directory: string;
  isArchiveEntry: boolean;
  readBytes: (onProgress?: ProgressListener) => AsyncGenerator<Buffer>;
};

type StoredFile = Omit<SourceFile, 'readBytes'> & {
  byteCount: number;
  openStream: () => AsyncIterable<Buffer>;
};

function createReadError(error: unknown, fileName: string): ImportError {
  const reason = error instanceof Error ? error.message : String(error);
  return new ImportError(`The file cannot be read: ${reason}`, { fileName });
}

async function* readStoredBytes(file: StoredFile, onProgress?: ProgressListener): AsyncGenerator<Buffer> {
  let readByteCount = 0;
  for await (const chunk of file.openStream()) {
    readByteCount += chunk.length;
    onProgress?.({ step: `Reading ${file.name}`, ratio: readByteCount / file.byteCount });
    yield chunk;
  }
}

function createSourceFile(file: StoredFile): SourceFile {
  async function* readBytes(onProgress?: ProgressListener): AsyncGenerator<Buffer> {
    const storedBytes = readStoredBytes(file, onProgress);
    try {
      yield* GZIP_EXTENSION.test(file.name) ? pipeline(storedBytes, createGunzip(), () => {}) : storedBytes;
    } catch (error) {
      throw createReadError(error, file.name);
    }
  }
  return { name: file.name, directory: file.directory, isArchiveEntry: file.isArchiveEntry, readBytes };
}

/** Directories and the hidden files that macOS adds to an archive hold no data. */
function isDataEntry({ fileName }: Entry): boolean {
  return !fileName.endsWith('/') && !basename(fileName).startsWith('.');
}

/** yauzl leaves the test of the checksum to its caller. */
async function* readArchiveEntry(archive: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  let checksum = 0;
  for await (const chunk of await archive.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('CRC-32 mismatch, so the archive is damaged');
}

async function listArchiveEntries(archive: ZipFile, archivePath: string): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for await (const entry of archive.eachEntry()) {
    if (!isDataEntry(entry)) continue;
    files.push({
      name: `${basename(archivePath)}/${entry.fileName}`,
      directory: join(archivePath, dirname(entry.fileName)),
      isArchiveEntry: true,
      byteCount: entry.uncompressedSize,
      openStream: () => readArchiveEntry(archive, entry),
    });
  }
  return files.toSorted((left, right) => left.name.localeCompare(right.name, 'en', { numeric: true }));
}

async function listStoredFiles(filePath: string, openArchives: ZipFile[]): Promise<StoredFile[]> {
  const name = basename(filePath);
  try {
    if (ZIP_EXTENSION.test(name)) {
      const archive = await yauzl.openPromise(filePath, { autoClose: false });
      openArchives.push(archive);
      return await listArchiveEntries(archive, filePath);
    }
    const { size } = await stat(filePath);
    return [
      {
        name,
        directory: dirname(filePath),
        isArchiveEntry: false,
        byteCount: size,
        openStream: () => createReadStream(filePath),
      },
    ];
  } catch (error) {
    throw createReadError(error, name);
  }
}

/** Calls `readFiles` with the files, each zip archive replaced by its entries, and closes them after it. */
export async function withSourceFiles<Result>(
  filePaths: string[],
  readFiles: (files: SourceFile[]) => Promise<Result>,
): Promise<Result> {
  const openArchives: ZipFile[] = [];
  try {
    const files: StoredFile[] = [];
    for (const filePath of filePaths) files.push(...(await listStoredFiles(filePath, openArchives)));
    return await readFiles(files.map(createSourceFile));
  } finally {
    for (const archive of openArchives) archive.close();
  }
}

export async function detectFileEncoding(file: SourceFile): Promise<string> {
  const encoding = await detectEncoding(file.readBytes());
  if (!encoding) throw new ImportError('The file is binary, not text', { fileName: file.name });
  return encoding;
}

/** Yields the text of a file that does not declare its encoding. */
export async function* readText(file: SourceFile, onProgress?: ProgressListener): AsyncGenerator<string> {
  const encoding = await detectFileEncoding(file);
  yield* decodeText(file.readBytes(onProgress), encoding);
}
