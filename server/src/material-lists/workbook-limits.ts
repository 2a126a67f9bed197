import { zipSync } from 'fflate';
import yauzl from 'yauzl';
import { assertWithinLimit } from './list-error';
import { readTrimmedXml } from './workbook-xml';

const MAX_ENTRY_COUNT = 500;
const MAX_XML_BYTES = 16 * 1024 * 1024;

/**
 * Returns an uncompressed archive of the workbook's XML parts, or throws if they exceed a limit.
 * read-excel-file has no limits of its own, so it receives only bytes that were counted here.
 */
export async function repackWithinLimits(bytes: Buffer): Promise<Uint8Array> {
  const archive = await yauzl.fromBufferPromise(bytes);
  assertWithinLimit(archive.entryCount, MAX_ENTRY_COUNT, 'archive entries');

  const parts: Record<string, Buffer> = {};
  let xmlByteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.xml(?:\.rels)?$/.test(entry.fileName)) continue;
    // Unlike fflate, yauzl aborts an entry that inflates beyond its declared size. It cannot write archives.
    xmlByteCount += entry.uncompressedSize;
    assertWithinLimit(xmlByteCount, MAX_XML_BYTES, 'uncompressed bytes');
    const stream = await archive.openReadStreamPromise(entry);
    parts[entry.fileName] = Buffer.from(await readTrimmedXml(stream.setEncoding('utf8')));
  }
  return zipSync(parts, { level: 0 });
}
