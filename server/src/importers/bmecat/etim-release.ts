import { basename } from 'node:path';
import { readCsvRows } from '../../text-files/csv-rows';
import { decodeText } from '../../text-files/decode-text';
import { ImportError } from '../import-error';
import { type SourceFile, withSourceFiles } from '../source-file';

const ETIM_ENCODING = 'utf-16le';

export type EtimRelease = {
  /** Labels of features (EF), values (EV), units (EU) and groups (EG). */
  labelsByCode: Map<string, string>;
  classesByCode: Map<string, EtimClass>;
};

export type EtimClass = {
  /** The labels of the class's group and of the class. */
  categoryPath: string[];
  unitsByFeatureCode: Map<string, string>;
};

/** Yields the cells of a table's rows. ETIM International publishes every release in this one layout. */
async function* readTable(files: SourceFile[], tableName: string): AsyncGenerator<string[]> {
  const file = files.find(({ name }) => basename(name).toUpperCase() === `${tableName}.CSV`);
  if (!file)
    throw new ImportError(`--etim expects an ETIM release in CSV format, but ${tableName}.csv is missing`);
  let rowCount = 0;
  const text = decodeText(file.readBytes(), ETIM_ENCODING);
  for await (const { cells } of readCsvRows(text, { lineNumber: 1, delimiter: ';' })) {
    rowCount += 1;
    yield cells;
  }
  if (rowCount === 0)
    throw new ImportError('Expected rows in UTF-16, as ETIM publishes them', { fileName: file.name });
}

async function readLabels(files: SourceFile[]): Promise<Map<string, string>> {
  const labelsByCode = new Map<string, string>();
  for (const tableName of ['ETIMFEATURE', 'ETIMVALUE', 'ETIMUNIT', 'ETIMARTGROUP']) {
    for await (const [code = '', ...otherCells] of readTable(files, tableName)) {
      labelsByCode.set(code, otherCells.at(-1) ?? '');
    }
  }
  return labelsByCode;
}

async function readClasses(
  files: SourceFile[],
  labelsByCode: Map<string, string>,
): Promise<Map<string, EtimClass>> {
  const classesByCode = new Map<string, EtimClass>();
  for await (const [classCode = '', groupCode = '', label = ''] of readTable(files, 'ETIMARTCLASS')) {
    const categoryPath = [labelsByCode.get(groupCode) ?? groupCode, label];
    classesByCode.set(classCode, { categoryPath, unitsByFeatureCode: new Map() });
  }
  for await (const cells of readTable(files, 'ETIMARTCLASSFEATUREMAP')) {
    const [, classCode = '', featureCode = '', , unitCode = ''] = cells;
    const unit = labelsByCode.get(unitCode);
    if (unit) classesByCode.get(classCode)?.unitsByFeatureCode.set(featureCode, unit);
  }
  return classesByCode;
}

export function readEtimRelease(archivePath: string): Promise<EtimRelease> {
  return withSourceFiles([archivePath], async (files) => {
    const labelsByCode = await readLabels(files);
    return { labelsByCode, classesByCode: await readClasses(files, labelsByCode) };
  });
}
