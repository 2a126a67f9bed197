import { suggestReferences } from './suggest-references';

describe('suggestReferences', () => {
  it('omits empty and repeated references', () => {
    expect(suggestReferences(['K-2', '', 'K-1', 'K-2'], '')).toEqual(['K-2', 'K-1']);
  });

  it('matches the typed text in any case', () => {
    expect(suggestReferences(['K-2 Bakery', 'K-1 School'], 'bak')).toEqual(['K-2 Bakery']);
  });

  it('omits the reference that is already typed', () => {
    expect(suggestReferences(['K-1', 'K-10'], 'K-1')).toEqual(['K-10']);
  });
});
