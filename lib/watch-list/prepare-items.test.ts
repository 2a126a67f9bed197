import { prepareItems } from './prepare-items';

describe('prepareItems', () => {
  it('sums the quantities of a repeated article', () => {
    const items = [
      { articleNumber: 'X', qty: 2 },
      { articleNumber: 'X', qty: 3 },
    ];

    expect(prepareItems(items)).toMatchObject([{ articleNumber: 'X', qty: 5 }]);
  });

  it('caps a sum at the maximum quantity', () => {
    const item = { articleNumber: 'X', qty: 60_000 };

    expect(prepareItems([item, item])).toMatchObject([{ qty: 99_999 }]);
  });
});
