import type { ImportReport } from './import-catalog';

const LABEL_WIDTH = 14;
const COUNT_WIDTH = 9;

function formatCount(count: number): string {
  return count.toLocaleString('en-GB');
}

function formatRow(label: string, count: number, note = ''): string {
  return `${label.padEnd(LABEL_WIDTH)}${formatCount(count).padStart(COUNT_WIDTH)}  ${note}`.trimEnd();
}

export function formatReport(report: ImportReport, quotedMetalCodes: (string | null)[]): string {
  const skippedRows = Object.entries(report.skippedCounts).map(([kind, count]) =>
    formatRow('Skipped', count, kind),
  );
  const unpricedRows = report.metals
    .filter(({ metalCode }) => !quotedMetalCodes.includes(metalCode))
    .map(({ metalCode, productCount }) =>
      formatRow(
        'No price',
        productCount,
        `until metal ${metalCode} has a quotation (PUT /integration/metal-quotations/${metalCode})`,
      ),
    );
  return [
    formatRow('Added', report.addedCount),
    formatRow('Changed', report.changedCount),
    formatRow('Unchanged', report.unchangedCount),
    formatRow('Discontinued', report.discontinuedCount),
    ...(skippedRows.length > 0 ? skippedRows : [formatRow('Skipped', 0)]),
    ...unpricedRows,
  ].join('\n');
}
