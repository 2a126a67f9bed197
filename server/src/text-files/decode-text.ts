import { isAscii } from 'node:buffer';
import iconv from 'iconv-lite';
import { chardet, detect } from 'jschardet';

const SUPPORTED_ENCODINGS = ['utf-8', 'windows-1252', 'cp850', 'utf-16'];

export type ByteChunks = AsyncIterable<Buffer> | Iterable<Buffer>;

/** jschardet reads only the start of its input, so it is given the lines that tell encodings apart. */
async function readNonAsciiLines(chunks: ByteChunks): Promise<string> {
  let sample = '';
  for await (const chunk of chunks) {
    if (isAscii(chunk)) continue;
    const lines = chunk.toString('latin1').split(/(?<=\n)/);
    sample += lines.filter((line) => /[\x80-\xff]/.test(line)).join('');
    if (sample.length > chardet.DEFAULT_MAX_BYTES) break;
  }
  return sample;
}

/** Returns the encoding of a text file, or null for a binary file. */
export async function detectEncoding(chunks: ByteChunks): Promise<string | null> {
  return detect(await readNonAsciiLines(chunks), { detectEncodings: SUPPORTED_ENCODINGS }).encoding;
}

/** Yields the text without its byte order mark. */
export async function* decodeText(chunks: ByteChunks, encoding: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  for await (const chunk of chunks) yield decoder.write(chunk);
  yield decoder.end() ?? '';
}
