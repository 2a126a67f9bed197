import { listAncestors, listSubcategories } from './category-tree';

function createCategory(name: string, parentId: string | null = null) {
  return { id: name, name, parentId, path: [], productCount: 1, imageUrl: null };
}

describe('listSubcategories', () => {
  it("keeps the supplier's order in a short level", () => {
    const categories = [createCategory('Tools'), createCategory('Drills', 'Tools'), createCategory('Cables')];

    expect(listSubcategories(categories, null, 'en-GB')).toMatchObject([
      { name: 'Tools' },
      { name: 'Cables' },
    ]);
  });

  it("sorts a level of 21 categories by the locale's collation", () => {
    const names = [...Array.from({ length: 20 }, (_, index) => `Zähler ${index}`), 'Überspannungsschutz'];
    const categories = names.map((name) => createCategory(name));

    expect(listSubcategories(categories, null, 'de-DE')[0]?.name).toBe('Überspannungsschutz');
  });
});

describe('listAncestors', () => {
  it('starts at the top level', () => {
    const leaf = createCategory('Cordless', 'Drills');
    const categories = [leaf, createCategory('Drills', 'Tools'), createCategory('Tools')];

    expect(listAncestors(categories, leaf)).toMatchObject([{ name: 'Tools' }, { name: 'Drills' }]);
  });
});
