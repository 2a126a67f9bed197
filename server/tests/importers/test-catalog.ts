import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import { openDatabases } from '../../src/db/databases';
import { categories, products } from '../../src/db/schema/catalog';
import { importCatalog, type ImportOptions } from '../../src/importers/import-catalog';
import { createTemporaryDirectory } from '../support/temporary-directory';

export type FileContents = Record<string, string | Uint8Array>;

export function readFixture(name: string) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
}

export function joinLines(...lines: string[]) {
  return `${lines.join('\n')}\n`;
}

export function writeFiles(contentsByName: FileContents, directory = createTemporaryDirectory()) {
  return Object.entries(contentsByName).map(([name, content]) => {
    const filePath = path.join(directory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
    return filePath;
  });
}

/** Opens an empty catalog until the current test finishes. */
export function openTestCatalog() {
  const dataDirectory = createTemporaryDirectory();
  const inputDirectory = createTemporaryDirectory();
  const databases = openDatabases(dataDirectory);
  const database = databases.catalog;
  onTestFinished(databases.close);

  function importFiles(contentsByName: FileContents, options: Partial<ImportOptions> = {}) {
    return importCatalog(database, { filePaths: writeFiles(contentsByName, inputDirectory), ...options });
  }

  function importCsv(lines: string[], options: Partial<ImportOptions> = {}) {
    return importFiles({ 'products.csv': joinLines(...lines) }, options);
  }

  function getCategoryPath(categoryId: number | null): string[] {
    const category = database
      .select()
      .from(categories)
      .all()
      .find(({ id }) => id === categoryId);
    return category ? [...getCategoryPath(category.parentId), category.name] : [];
  }

  function findProduct(articleNumber: string) {
    const product = database.select().from(products).where(eq(products.articleNumber, articleNumber)).get();
    return product && { ...product, categoryPath: getCategoryPath(product.categoryId) };
  }

  const listProducts = () => database.select().from(products).all();
  return { dataDirectory, database, importFiles, importCsv, findProduct, listProducts };
}

/** Imports the files into an empty catalog. */
export async function createImportedCatalog(
  contentsByName: FileContents,
  options: Partial<ImportOptions> = {},
) {
  const catalog = openTestCatalog();
  const report = await catalog.importFiles(contentsByName, options);
  return { ...catalog, report };
}

export function createCatalogFromCsv(...lines: string[]) {
  return createImportedCatalog({ 'products.csv': joinLines(...lines) });
}
