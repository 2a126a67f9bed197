import type { ProductRecord } from '../product-record';
import { StagingTable } from '../staging-table';
import type { BmecatContext } from './bmecat-context';
import { createElementError, findLocalizedTexts, findText, type XmlElement } from './xml-element';

type Assignment = [groupId: string, lineNumber: number];

/** Group ids are unique only within one supplier's catalog. */
function createGroupKey(groupId: string | undefined, { supplierName }: BmecatContext): string {
  return `bmecat;${supplierName};${groupId ?? ''}`;
}

export function saveCatalogGroup(structure: XmlElement, context: BmecatContext): void {
  const [name = ''] = findLocalizedTexts(structure, 'GROUP_NAME', context.languages);
  context.productGroups.saveGroup({
    key: createGroupKey(findText(structure, 'GROUP_ID'), context),
    parentKey: createGroupKey(findText(structure, 'PARENT_ID'), context),
    // The root stands for the whole catalog and is no category.
    name: structure.attributes.type === 'root' ? '' : name,
  });
}

/** Collects the assignments of products to groups, which follow the products in a file. */
export class GroupAssignments {
  private readonly assignments = new StagingTable<Assignment>();

  addAssignment(map: XmlElement, { countSkipped }: BmecatContext): void {
    const articleNumber = findText(map, 'PROD_ID');
    const groupId = findText(map, 'CATALOG_GROUP_ID');
    if (!articleNumber || !groupId)
      throw createElementError(map, 'The article number or the group id is missing');

    if (map.attributes.mode === 'delete') countSkipped('removals of an article from a group');
    else this.assignments.addValue(articleNumber, [groupId, map.location.lineNumber]);
  }

  *readRecords(fileName: string, context: BmecatContext): Generator<ProductRecord> {
    const entries = this.assignments.readEntries((ratio) =>
      context.reportProgress({ step: 'Assigning the categories', ratio }),
    );
    for (const { key: articleNumber, values: assignments } of entries) {
      let hasCategory = false;
      for (const [groupId, lineNumber] of assignments) {
        const categoryPath = context.productGroups.findCategoryPath(createGroupKey(groupId, context));
        if (hasCategory) {
          context.countSkipped('further groups of an article');
        } else if (categoryPath) {
          hasCategory = true;
          const fields = { articleNumber, categoryPath };
          yield { location: { fileName, lineNumber }, fields, isCategoryAssignment: true };
        } else {
          context.countSkipped('assignments to a group that no catalog has named');
        }
      }
    }
  }

  close(): void {
    this.assignments.close();
  }
}
