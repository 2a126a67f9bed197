import { isAscii } from 'node:buffer';
import iconv from 'iconv-lite';
import { chardet, detect } from 'jschardet';

const SUPPORTED_ENCODINGS = ['utf-8', 'windows-1252', 'cp850', 'utf-16'];

/** The part of its input by which jschardet tells Windows-1252 from CP850. */
const SCORED_BYTE_COUNT = 16_384;

type ByteChunks = AsyncIterable<Buffer> | Iterable<Buffer>;

function removeAsciiLines(text: string): string {
  const lines = text.split(/(?<=\n)/);
  return lines.filter((line) => /[\x80-\xff]/.test(line)).join('');
}

/** jschardet reads only the start of its input, so it is given the lines that tell encodings apart. */
async function readSample(chunks: ByteChunks): Promise<string> {
  let sample = '';
  for await (const chunk of chunks) {
    if (isAscii(chunk)) continue;
    const text = chunk.toString('latin1');
    sample += chunk.length < SCORED_BYTE_COUNT ? text : removeAsciiLines(text);
    if (sample.length > chardet.DEFAULT_MAX_BYTES) break;
  }
  return sample;
}

/** Returns the encoding of a text file, or null for a binary file. */
export async function detectEncoding(chunks: ByteChunks): Promise<string | null> {
  return detect(await readSample(chunks), { detectEncodings: SUPPORTED_ENCODINGS }).encoding;
}

/** Yields the text without its byte order mark. */
export async function* decodeText(chunks: ByteChunks, encoding: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  for await (const chunk of chunks) yield decoder.write(chunk);
  yield decoder.end() ?? '';
}
