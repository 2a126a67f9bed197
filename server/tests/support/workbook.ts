import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

type Cell = string | number;

/** Returns A for 0, and AA for 26. */
function getColumnName(index: number): string {
  return index < 0
    ? ''
    : getColumnName(Math.floor(index / LETTERS.length) - 1) + LETTERS[index % LETTERS.length];
}

function createCellXml(value: Cell, reference: string) {
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

export function createRowsXml(rows: Cell[][]) {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, index) =>
      createCellXml(value, `${getColumnName(index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return rowElements.join('');
}

/** Creates an xlsx file with one sheet for each argument, which holds the sheet's `row` elements. */
export function createWorkbook(...sheetContents: string[]) {
  const ids = sheetContents.map((_content, index) => index + 1);
  const sheets = ids.map((id) => `<sheet name="Sheet${id}" sheetId="${id}" r:id="rId${id}"/>`);
  const relationships = ids.map(
    (id) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const parts: Record<string, Uint8Array> = {
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheets.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationships.join('')}</Relationships>`),
  };
  for (const [index, content] of sheetContents.entries()) {
    parts[`xl/worksheets/sheet${index + 1}.xml`] = strToU8(
      `<worksheet><sheetData>${content}</sheetData></worksheet>`,
    );
  }
  return Buffer.from(zipSync(parts, { level: 1 }));
}
