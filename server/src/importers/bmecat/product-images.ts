import { win32 } from 'node:path';
import { IMAGE_EXTENSION_PATTERN } from '../../modules/media/schemas';
import type { BmecatContext } from './bmecat-context';
import { findElements, findLocalizedTexts, findText, type XmlElement } from './xml-element';

/** BMEcat's purposes and ETIM's code for pictures of the product, in the order of display. */
const IMAGE_PURPOSES = ['MD01', 'normal', 'detail', 'thumbnail'];

type Attachment = { fileName: string; purposeIndex: number };

function createAttachment(source = '', purpose = 'normal'): Attachment {
  // win32.basename takes both kinds of slash, so it also fits URLs.
  return {
    fileName: win32.basename(source.replace(/\?.*/, '')),
    purposeIndex: IMAGE_PURPOSES.indexOf(purpose),
  };
}

/** Returns the file names of the product's pictures. A URL is never requested. */
export function readImageNames(product: XmlElement, { languages, countSkipped }: BmecatContext): string[] {
  const standardAttachments = findElements(product, 'MIME_INFO', 'MIME').map((mime) =>
    createAttachment(findLocalizedTexts(mime, 'MIME_SOURCE', languages)[0], findText(mime, 'MIME_PURPOSE')),
  );
  const etimMimes = findElements(product, 'USER_DEFINED_EXTENSIONS', 'UDX.EDXF.MIME_INFO', 'UDX.EDXF.MIME');
  const etimAttachments = etimMimes.map((mime) =>
    createAttachment(
      findLocalizedTexts(mime, 'UDX.EDXF.MIME_SOURCE', languages)[0] ??
        findText(mime, 'UDX.EDXF.MIME_FILENAME'),
      findText(mime, 'UDX.EDXF.MIME_CODE'),
    ),
  );

  const attachments = [...standardAttachments, ...etimAttachments];
  const images = attachments.filter(
    ({ fileName, purposeIndex }) => purposeIndex >= 0 && IMAGE_EXTENSION_PATTERN.test(fileName),
  );
  countSkipped('attachments that are not image files of the product', attachments.length - images.length);
  return images
    .toSorted((left, right) => left.purposeIndex - right.purposeIndex)
    .map(({ fileName }) => fileName);
}
