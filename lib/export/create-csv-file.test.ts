import { createCsvFile } from './create-csv-file';

const LINE = {
  articleNumber: '0606748',
  name: 'NYM-J 3x1,5',
  qty: 150,
  unit: 'm',
  unitPriceCents: 1235,
  priceUnit: 100,
};
const OPTIONS = { title: 'Site A', lines: [LINE], language: 'de', hasPrices: true } as const;

function createFirstRow(options: object) {
  return createCsvFile({ ...OPTIONS, ...options }).text.split('\r\n')[1];
}

describe('createCsvFile', () => {
  it('starts with a byte order mark', () => {
    expect(createCsvFile(OPTIONS).text).toMatch(/^\uFEFFArtikelnummer;/);
  });

  it('uses semicolons and decimal commas in German', () => {
    expect(createFirstRow({ language: 'de' })).toBe('"=""0606748""";NYM-J 3x1,5;150;m;12,35;100;18,53');
  });

  it('uses commas and decimal points in English', () => {
    expect(createFirstRow({ language: 'en' })).toBe('"=""0606748""","NYM-J 3x1,5",150,m,12.35,100,18.53');
  });

  it('leaves out prices on request', () => {
    expect(createFirstRow({ hasPrices: false })).toBe('"=""0606748""";NYM-J 3x1,5;150;m');
  });

  it('escapes text that a spreadsheet would evaluate', () => {
    const lines = [{ ...LINE, articleNumber: '="a"&A1', name: '@SUM(A1)' }];

    expect(createFirstRow({ lines, hasPrices: false })).toBe(`"'=""a""&A1";"'@SUM(A1)";150;m`);
  });
});
