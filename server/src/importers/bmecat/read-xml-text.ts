import iconv from 'iconv-lite';
import { decodeText } from '../../text-files/decode-text';
import { ImportError } from '../import-error';
import type { ReaderContext } from '../reader-context';
import { detectFileEncoding, type SourceFile } from '../source-file';

/** Returns the encoding that the XML declaration names, unless it is a form of Unicode. */
async function readLegacyEncoding(file: SourceFile): Promise<string | undefined> {
  for await (const chunk of file.readBytes()) {
    const encoding = /^<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i.exec(chunk.toString('latin1'))?.[1];
    if (encoding === undefined || iconv.encodingExists(encoding)) return encoding;
    throw new ImportError('The XML declaration names an unknown encoding', {
      fileName: file.name,
      lineNumber: 1,
    });
  }
  return undefined;
}

export async function* readXmlText(
  file: SourceFile,
  onProgress: ReaderContext['reportProgress'],
): AsyncGenerator<string> {
  const detectedEncoding = await detectFileEncoding(file);
  // An editor that saves as Unicode leaves the old declaration in place.
  const declaredEncoding = /^utf/i.test(detectedEncoding) ? undefined : await readLegacyEncoding(file);
  yield* decodeText(file.readBytes(onProgress), declaredEncoding ?? detectedEncoding);
}
