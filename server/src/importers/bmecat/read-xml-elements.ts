import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { ImportError, quoteValue } from '../import-error';
import type { ReaderContext } from '../reader-context';
import type { SourceFile } from '../source-file';
import { readXmlText } from './read-xml-text';
import type { XmlElement } from './xml-element';

const ROOT_NAME = 'BMECAT';
const MAX_DEPTH = 64;
const MAX_ELEMENT_LENGTH = 10_000_000;
/** The elements of a short slice are garbage before the next collection, which therefore need not copy them. */
const SLICE_LENGTH = 4096;

type ElementSelection = {
  /** Elements that are yielded at their end tag, with their descendants. */
  subtreeNames: Set<string>;
  /** Elements that are yielded at their start tag, without descendants. */
  startTagNames: Set<string>;
};

/** Drops the namespace prefix, and spells the names of version 1.2 as version 2005 does. */
function normalizeElementName(sourceName: string): string {
  if (!/:|^ART|_AID$/.test(sourceName)) return sourceName;
  return sourceName
    .slice(sourceName.indexOf(':') + 1)
    .replace(/^ARTICLE/, 'PRODUCT')
    .replace(/^ART_ID/, 'PROD_ID')
    .replace(/_AID$/, '_PID');
}

function formatAsHtml({ name, text }: XmlElement): string {
  return text === '' ? `<${name}/>` : `<${name}>${text}</${name}>`;
}

/** Builds the selected elements from text chunks. saxes loads no DTD and expands no declared entity. */
class ElementParser {
  private readonly parser = new SaxesParser();
  private readonly fileName: string;
  private readonly selection: ElementSelection;
  private readonly openElements: XmlElement[] = [];
  private readonly finishedElements: XmlElement[] = [];
  private depth = 0;
  private bufferedLength = 0;

  constructor(fileName: string, selection: ElementSelection) {
    this.fileName = fileName;
    this.selection = selection;
    this.parser.on('opentag', (tag) => this.openElement(tag));
    this.parser.on('text', (text) => this.appendText(text));
    this.parser.on('cdata', (text) => this.appendText(text));
    this.parser.on('closetag', () => this.closeElement());
    this.parser.on('error', (error) => {
      throw this.createError(`The XML is truncated or malformed: ${error.message.replace(/^\d+:\d+: /, '')}`);
    });
  }

  /** Returns the elements that `chunk` finishes. */
  parseChunk(chunk: string): XmlElement[] {
    this.bufferedLength += chunk.length;
    if (this.bufferedLength > MAX_ELEMENT_LENGTH) {
      throw this.createError(`An element is longer than ${MAX_ELEMENT_LENGTH} characters`);
    }
    this.parser.write(chunk);
    return this.finishedElements.splice(0);
  }

  close(): void {
    this.parser.close();
  }

  private openElement({ name: sourceName, attributes }: SaxesTagPlain): void {
    const name = normalizeElementName(sourceName);
    this.depth += 1;
    if (this.depth > MAX_DEPTH) throw this.createError(`Elements are nested deeper than ${MAX_DEPTH} levels`);
    if (this.depth === 1 && name !== ROOT_NAME) {
      throw this.createError(`Expected the root element ${ROOT_NAME}, found ${quoteValue(sourceName)}`);
    }

    const location = { fileName: this.fileName, lineNumber: this.parser.line };
    const element: XmlElement = { name, sourceName, attributes, text: '', children: [], location };
    const parent = this.openElements.at(-1);
    if (parent) parent.children.push(element);
    else this.bufferedLength = 0;

    if (parent || this.selection.subtreeNames.has(name)) this.openElements.push(element);
    else if (this.selection.startTagNames.has(name)) this.finishedElements.push(element);
  }

  private appendText(text: string): void {
    const element = this.openElements.at(-1);
    // Leading white space is dropped at once, so that a parent does not accumulate its children's indentation.
    if (element) element.text = element.text === '' ? text.trimStart() : element.text + text;
  }

  private closeElement(): void {
    this.depth -= 1;
    const element = this.openElements.pop();
    if (!element) return;
    element.text = element.text.trim();
    if (this.openElements.length === 0) this.finishedElements.push(element);
    if (this.isUnescapedHtml(element)) this.appendText(formatAsHtml(element));
  }

  /** BMEcat names are upper case, and a long description has no child elements. */
  private isUnescapedHtml(element: XmlElement): boolean {
    return /^[a-z]/.test(element.name) || this.openElements.some(({ name }) => name === 'DESCRIPTION_LONG');
  }

  private createError(reason: string): ImportError {
    const field = this.openElements.at(-1)?.sourceName;
    return new ImportError(reason, { fileName: this.fileName, lineNumber: this.parser.line, field });
  }
}

/** Streams the selected elements of a BMEcat file, so that only one product is in memory at a time. */
export async function* readXmlElements(
  file: SourceFile,
  selection: ElementSelection,
  onProgress: ReaderContext['reportProgress'],
): AsyncGenerator<XmlElement> {
  const parser = new ElementParser(file.name, selection);
  for await (const chunk of readXmlText(file, onProgress)) {
    for (let offset = 0; offset < chunk.length; offset += SLICE_LENGTH) {
      for (const element of parser.parseChunk(chunk.slice(offset, offset + SLICE_LENGTH))) yield element;
    }
  }
  parser.close();
}
