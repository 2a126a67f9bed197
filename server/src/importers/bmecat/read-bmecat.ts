import { ImportError } from '../import-error';
import type { ProductRecord } from '../product-record';
import type { ReaderContext } from '../reader-context';
import type { SourceFile } from '../source-file';
import { createBmecatContext } from './bmecat-context';
import { GroupAssignments, saveCatalogGroup } from './catalog-groups';
import { readPriceUpdate, readProduct } from './read-product';
import { readXmlElements } from './read-xml-elements';
import { createElementError, type XmlElement } from './xml-element';

const TRANSACTION_NAMES = ['T_NEW_CATALOG', 'T_UPDATE_PRODUCTS', 'T_UPDATE_PRICES'];

const SELECTION = {
  subtreeNames: new Set(['HEADER', 'CATALOG_STRUCTURE', 'PRODUCT', 'PRODUCT_TO_CATALOGGROUP_MAP']),
  startTagNames: new Set(TRANSACTION_NAMES),
};

function validateTransaction(transaction: XmlElement, { requiresCompleteFiles }: ReaderContext): void {
  if (!requiresCompleteFiles || transaction.name === 'T_NEW_CATALOG') return;
  throw createElementError(transaction, 'An update is not the whole range. Omit --replace, or add --force');
}

async function* readRecords(
  file: SourceFile,
  readerContext: ReaderContext,
  groupAssignments: GroupAssignments,
): AsyncGenerator<ProductRecord> {
  let context = createBmecatContext(readerContext);
  let transactionName: string | undefined;

  for await (const element of readXmlElements(file, SELECTION, context.reportProgress)) {
    switch (element.name) {
      case 'HEADER':
        context = createBmecatContext(readerContext, element);
        break;
      case 'CATALOG_STRUCTURE':
        saveCatalogGroup(element, context);
        break;
      case 'PRODUCT':
        yield transactionName === 'T_UPDATE_PRICES'
          ? readPriceUpdate(element, context)
          : readProduct(element, context);
        break;
      case 'PRODUCT_TO_CATALOGGROUP_MAP':
        groupAssignments.addAssignment(element, context);
        break;
      default:
        validateTransaction(element, context);
        transactionName = element.name;
    }
  }
  if (!transactionName) {
    throw new ImportError(`Expected one of ${TRANSACTION_NAMES.join(', ')}`, {
      fileName: file.name,
      lineNumber: 1,
    });
  }
  yield* groupAssignments.readRecords(file.name, context);
}

/** Reads BMEcat 1.2 and 2005. */
export async function* readBmecat(file: SourceFile, context: ReaderContext): AsyncGenerator<ProductRecord> {
  const groupAssignments = new GroupAssignments();
  try {
    yield* readRecords(file, context, groupAssignments);
  } finally {
    groupAssignments.close();
  }
}
