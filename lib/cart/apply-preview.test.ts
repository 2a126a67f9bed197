import type { Schemas } from '../api/api-types';
import { applyPreview } from './apply-preview';
import type { CartLine } from './cart-store';

const PRICED_QUANTITY = {
  articleNumber: '048210',
  qty: 300,
  unitPriceCents: 6505,
  priceUnit: 100,
  metalSurchargeCents: 0,
};
const LINE: CartLine = {
  ...PRICED_QUANTITY,
  id: 'product:048210',
  name: 'Cable',
  imageUrl: null,
  unit: 'm',
  packSize: 50,
};
const PREVIEW_LINE: Schemas['CartPreviewLine'] = {
  ...PRICED_QUANTITY,
  quoteLineId: null,
  quoteId: null,
  product: null,
  successor: null,
  stock: null,
  totalCents: 19_515,
  error: null,
};

describe('applyPreview', () => {
  it('does not mark a price that only changed its price unit', () => {
    const lines = applyPreview([LINE], [{ ...PREVIEW_LINE, unitPriceCents: 65_050, priceUnit: 1000 }]);

    expect(lines).toMatchObject([{ unitPriceCents: 65_050, priceUnit: 1000, previousPrice: undefined }]);
  });

  it('keeps the previous price through a second preview', () => {
    const previewLines = [{ ...PREVIEW_LINE, unitPriceCents: 7000 }];

    const lines = applyPreview(applyPreview([LINE], previewLines), previewLines);

    expect(lines).toMatchObject([{ previousPrice: { unitPriceCents: 6505, priceUnit: 100 } }]);
  });

  it('keeps a quantity that changed while the preview was in flight', () => {
    expect(applyPreview([{ ...LINE, qty: 350 }], [PREVIEW_LINE])).toMatchObject([{ qty: 350 }]);
  });

  it('does not give a regular line the quote price of its article', () => {
    const lines = applyPreview([LINE], [{ ...PREVIEW_LINE, quoteLineId: 'line-1', unitPriceCents: 5000 }]);

    expect(lines).toMatchObject([{ unitPriceCents: 6505 }]);
  });

  it('clears an error that no longer applies', () => {
    const lines = applyPreview([{ ...LINE, previewError: 'noPrice' }], [PREVIEW_LINE]);

    expect(lines).toMatchObject([{ previewError: undefined }]);
  });
});
