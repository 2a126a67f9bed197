import { diagnoseUnknownCode, parseBarcode } from './barcode';

const GS = '\u001d';

describe('parseBarcode', () => {
  it.each([
    ['an EAN-13', '9521234543213', '9521234543213'],
    ['an EAN-13 with a symbology prefix', ']E09521234543213', '9521234543213'],
    ['an EAN-13 with a composite component', ']E09521234543213|]e010ABC', '9521234543213'],
    ['an EAN-13 typed as it is printed', ' 9 521234 543213\n', '9521234543213'],
    ['an EAN-13 with a wrong check digit', '9521234543214', '9521234543214'],
    ['an EAN-8', '95204154', '95204154'],
    ['a UPC-A', '401041001009', '401041001009'],
    ['an ITF-14', ']I119521234543210', '19521234543210'],
    ['an 8-digit article number', '10231150', '10231150'],
    ['an article number that starts like a GTIN element', '0104821', '0104821'],
    ['an article number with letters', ']C0LS-B16/1', 'LS-B16/1'],
    ['a product link', 'ferrule://product/10231150?source=shelf', '10231150'],
    ['a percent-encoded product link', 'ferrule://product/LS-B16%2F1', 'LS-B16/1'],
  ])('returns the code of %s', (_description, text, code) => {
    expect(parseBarcode(text)).toEqual({ code });
  });

  it.each([
    ['GS1-128', `]C1010952123454321310ABC${GS}2112345`],
    ['GS1-128 without a prefix', '010952123454321310ABC'],
    ['GS1 DataMatrix', ']d20109521234543213'],
    ['GS1 DataMatrix with a leading separator', `${GS}0109521234543213`],
    ['GS1 QR', ']Q30109521234543213'],
    ['an element string that starts with a batch', `10ABC${GS}0109521234543213`],
    ['an element string that starts with a length', '31100005000109521234543213'],
    ['a batch that looks like a GTIN element', `100119521234543210${GS}0109521234543213`],
    ['a bracketed element string', '(01) 09521234543213 (10) ABC'],
    ['a shipping label that names its content', '0095212345000000001202095212345432133712'],
    ['a Digital Link', 'https://example.com/01/09521234543213/10/A'],
    ['a Digital Link in upper case', 'HTTPS://EXAMPLE.COM/01/09521234543213'],
    ['a Digital Link below a path', 'https://example.com/de/01/01/09521234543213#data'],
    ['a Digital Link without padding', 'https://example.com/01/9521234543213'],
    ['the query of a Digital Link', 'https://example.com/8004/9521234001?01=09521234543213'],
  ])('extracts the GTIN from %s', (_description, text) => {
    expect(parseBarcode(text)).toEqual({ code: '09521234543213' });
  });

  it.each([
    ']C100952123450000000012',
    '00952123450000000012',
    '(00)952123450000000012',
    'https://example.com/00/952123450000000012',
  ])('recognizes the shipping label %s', (text) => {
    expect(parseBarcode(text)).toEqual({ error: 'shippingLabel' });
  });

  it.each([']C10109521234543214', '(01)09521234543214', 'https://example.com/01/09521234543214'])(
    'reports the wrong check digit in %s',
    (text) => {
      expect(parseBarcode(text)).toEqual({ error: 'invalidCheckDigit' });
    },
  );

  it.each([
    ['empty text', ''],
    ['a web page', 'https://example.com/datasheet.pdf'],
    ['Wi-Fi credentials', 'WIFI:S:Site;P:secret;;'],
    ['an element string without a GTIN', ']C110ABC'],
    ['a relative path', '..'],
    ['a malformed product link', 'ferrule://product/%E0'],
    ['101 characters', 'A'.repeat(101)],
  ])('refuses %s', (_description, text) => {
    expect(parseBarcode(text)).toEqual({ error: 'unsupported' });
  });
});

describe('diagnoseUnknownCode', () => {
  it.each([
    ['a valid EAN-13', '9521234543213', 'notFound'],
    ['an 8-digit article number', '10231151', 'notFound'],
    ['an EAN-13 with a wrong check digit', '9521234543214', 'invalidCheckDigit'],
    ['an SSCC without its identifier', '952123450000000012', 'shippingLabel'],
  ])('classifies %s', (_description, code, reason) => {
    expect(diagnoseUnknownCode(code)).toBe(reason);
  });
});
