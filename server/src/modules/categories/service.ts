import { eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { categories, type CategoryRow } from '../../db/schema/catalog';
import { getImageUrl } from '../media/image-url';
import type { Category, CategoryReference } from './schemas';

export class CategoryService {
  private readonly selectNonEmpty;
  private readonly selectById;

  constructor(catalog: Database) {
    this.selectNonEmpty = catalog
      .select()
      .from(categories)
      .where(gt(categories.productCount, 0))
      .orderBy(categories.id)
      .prepare();
    this.selectById = catalog
      .select()
      .from(categories)
      .where(eq(categories.id, sql.placeholder('id')))
      .prepare();
  }

  listCategories(): Category[] {
    const rows = this.selectNonEmpty.all();
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return rows.map((row) => ({
      id: String(row.id),
      name: row.name,
      parentId: row.parentId?.toString() ?? null,
      path: listPathRows(row.id, (id) => rowsById.get(id)).map(({ name }) => name),
      productCount: row.productCount,
      imageUrl: row.imageName === null ? null : getImageUrl(row.imageName),
    }));
  }

  getCategoryPath(categoryId: number | null): CategoryReference[] {
    const rows = listPathRows(categoryId, (id) => this.selectById.get({ id }));
    return rows.map(({ id, name }) => ({ id: String(id), name }));
  }
}

function listPathRows(
  categoryId: number | null,
  findRow: (id: number) => CategoryRow | undefined,
): CategoryRow[] {
  const row = categoryId === null ? undefined : findRow(categoryId);
  return row ? [...listPathRows(row.parentId, findRow), row] : [];
}
