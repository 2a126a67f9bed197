import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { createImportedCatalog, joinLines, openTestCatalog, readFixture, writeFiles } from './test-catalog';

const VERSION_1_2 = readFixture('bmecat-1.2.xml');
const VERSION_2005 = readFixture('bmecat-2005.xml');

function encodeEtimTable(...lines: string[]) {
  return Buffer.from(joinLines(...lines), 'utf16le');
}

function writeEtimRelease() {
  const archive = zipSync({
    'ETIMARTGROUP.csv': encodeEtimTable('ARTGROUPID;GROUPDESC', 'EG900001;Protection'),
    'ETIMARTCLASS.csv': encodeEtimTable('ARTCLASSID;ARTGROUPID;ARTCLASSDESC', 'EC900001;EG900001;RCCB'),
    'ETIMVALUE.csv': encodeEtimTable('VALUEID;VALUEDESC', 'EV900001;DIN rail'),
    'ETIMUNIT.csv': encodeEtimTable('UNITOFMEASID;UNITDESC', 'EU900001;A', 'EU900002;°C'),
    'ETIMFEATURE.csv': encodeEtimTable(
      'FEATUREID;FEATUREGROUPID;FEATUREDESC',
      'EF900001;;Rated current',
      'EF900002;;Mounting',
      'EF900003;;Temperature',
      'EF900004;;Selective',
    ),
    'ETIMARTCLASSFEATUREMAP.csv': encodeEtimTable(
      'ARTCLASSFEATURENR;ARTCLASSID;FEATUREID;FEATURETYPE;UNITOFMEASID;SORTNR',
      '1;EC900001;EF900001;N;EU900001;1',
      '2;EC900001;EF900003;R;EU900002;2',
    ),
  });
  return writeFiles({ 'etim.zip': archive })[0];
}

describe('BMEcat 1.2', () => {
  it('fills the product from an article', async () => {
    const catalog = await createImportedCatalog({ 'catalog.xml': VERSION_1_2 });

    expect(catalog.findProduct('071204')).toMatchObject({
      name: 'Bügelschelle 22-28 mm',
      description: 'Für C-Schienen.\nZinkschicht 50 µm.',
      manufacturer: 'Haltfest',
      manufacturerPartNo: 'BS-28',
      eans: ['9521234500049'],
      imageNames: ['bs-28.jpg'],
      attributes: { Breite: '34 mm' },
      categoryPath: ['Befestigung', 'Bügelschellen'],
      unit: 'Stk',
      packSize: 8,
      listPriceCents: 1459,
      priceUnit: 10,
      leadTimeDays: 2,
    });
  });

  it('counts what it does not import', async () => {
    const { report } = await createImportedCatalog({ 'catalog.xml': VERSION_1_2 });

    expect(report.skippedCounts).toEqual({
      'attachments that are not image files of the product': 1,
      'features without a name or a value': 1,
      'further prices of an article': 1,
      'quantity tiers': 1,
    });
  });

  it.each([
    ['a namespace prefix', VERSION_1_2.replace(/<(\/?)(?=[A-Z])/g, '<$1bme:')],
    ['ISO-8859-1', iconv.encode(VERSION_1_2.replace('UTF-8', 'ISO-8859-1'), 'iso-8859-1')],
    ['UTF-8 under an old declaration', VERSION_1_2.replace('UTF-8', 'ISO-8859-1')],
    ['UTF-16', iconv.encode(VERSION_1_2.replace('UTF-8', 'UTF-16'), 'utf-16')],
    ['an HTML entity in the name', VERSION_1_2.replace('Bügelschelle 22', 'B&amp;uuml;gelschelle 22')],
    ['UTF-8 with a byte order mark', iconv.encode(VERSION_1_2, 'utf-8', { addBOM: true })],
    [
      'unescaped HTML in capitals',
      VERSION_1_2.replace(/<!\[CDATA.*]]>/, 'Für <B>C-Schienen</B>.<BR/>Zinkschicht 50 µm.'),
    ],
    [
      'a first group that has no name',
      VERSION_1_2.replace(
        '<ARTICLE_TO_CATALOGGROUP_MAP>',
        '$&<ART_ID>071204</ART_ID><CATALOG_GROUP_ID>X</CATALOG_GROUP_ID></ARTICLE_TO_CATALOGGROUP_MAP>$&',
      ),
    ],
    [
      'unescaped HTML',
      VERSION_1_2.replace(/<!\[CDATA.*]]>/, 'Für <b>C-Schienen</b>.<br/>Zinkschicht 50 µm.'),
    ],
  ])('gives the result of the clean file with %s', async (_variant, content) => {
    const cleanCatalog = await createImportedCatalog({ 'catalog.xml': VERSION_1_2 });

    const catalog = await createImportedCatalog({ 'catalog.xml': content });

    expect(catalog.listProducts()).toEqual(cleanCatalog.listProducts());
  });
});

describe('BMEcat 2005', () => {
  it('fills the product from the ETIM extensions', async () => {
    const catalog = await createImportedCatalog({ 'catalog.xml': VERSION_2005 });

    expect(catalog.findProduct('000640')).toMatchObject({
      eans: ['09521234500056', '9521234500063'],
      imageNames: ['fi40.png'],
      discountGroup: 'S20',
      listPriceCents: null,
      isNew: true,
    });
  });

  it.each([
    [undefined, 'Fehlerstromschutzschalter für Wärmepumpen'],
    ['deu', 'Fehlerstromschutzschalter für Wärmepumpen'],
    ['en', 'Residual current circuit breaker'],
    ['fr', 'Residual current circuit breaker'],
  ])('names the product for the language %s', async (language, expectedName) => {
    const catalog = await createImportedCatalog({ 'catalog.xml': VERSION_2005 }, { language });

    expect(catalog.findProduct('000640')?.name).toBe(expectedName);
  });

  it('takes a default language that is marked in capitals', async () => {
    const content = VERSION_2005.replace(' default="true"', '')
      .replace('>ger<', ' default="TRUE">ger<')
      .replace('>Residual', ' lang="eng">Residual');

    const catalog = await createImportedCatalog({ 'catalog.xml': content }, { language: 'fr' });

    expect(catalog.findProduct('000640')?.name).toBe('Fehlerstromschutzschalter für Wärmepumpen');
  });

  it('labels features from the ETIM release', async () => {
    const options = { etimPath: writeEtimRelease(), language: 'en' };

    const catalog = await createImportedCatalog({ 'catalog.xml': VERSION_2005 }, options);

    expect(catalog.findProduct('000640')?.attributes).toEqual({
      'Rated current': '40 A',
      Mounting: 'DIN rail',
      Temperature: '-25 … 40 °C',
      Selective: 'No',
    });
  });

  it('assigns a product without a group to its ETIM class', async () => {
    const catalog = await createImportedCatalog(
      { 'catalog.xml': VERSION_2005 },
      { etimPath: writeEtimRelease() },
    );

    expect(catalog.findProduct('000640')?.categoryPath).toEqual(['Protection', 'RCCB']);
  });

  it('omits ETIM features without the release', async () => {
    const catalog = await createImportedCatalog({ 'catalog.xml': VERSION_2005 });

    expect(catalog.findProduct('000640')?.attributes).toEqual({});
  });

  it('counts the ETIM features that it omits', async () => {
    const { report } = await createImportedCatalog({ 'catalog.xml': VERSION_2005 });

    expect(report.skippedCounts).toMatchObject({ 'ETIM features without a label (see --etim)': 4 });
  });
});

describe('an invalid BMEcat file', () => {
  it.each([
    [
      'a missing end',
      VERSION_1_2.slice(0, VERSION_1_2.indexOf('Haltfest')),
      'line 26, MANUFACTURER_NAME: The XML is truncated',
    ],
    ['an ambiguous price', VERSION_1_2.replace('1.459', '1,459'), 'line 40, PRICE_AMOUNT: Expected a number'],
    [
      'a missing article number',
      VERSION_1_2.replace('071204', ''),
      'line 19, ARTICLE: SUPPLIER_PID or SUPPLIER_AID is missing',
    ],
    ['another root element', '<ORDER/>', 'line 1: Expected the root element BMECAT, found "ORDER"'],
    ['no transaction', '<BMECAT/>', 'line 1: Expected one of T_NEW_CATALOG'],
    ['deep nesting', `<BMECAT>${'<A>'.repeat(100)}`, 'line 1: Elements are nested deeper than 64 levels'],
    ['an overlong element', `<BMECAT>${'x'.repeat(10_100_000)}`, 'line 1: An element is longer than'],
  ])('is refused for %s', async (_cause, content, expectedMessage) => {
    const result = openTestCatalog().importFiles({ 'catalog.xml': content });

    await expect(result).rejects.toThrow(`catalog.xml, ${expectedMessage}`);
  });

  it('is refused for an external entity, which is not loaded', async () => {
    const [entityPath] = writeFiles({ 'entity.txt': 'Entity text' });
    const content = VERSION_1_2.replace(
      /SYSTEM ".*"/,
      `[<!ENTITY brand SYSTEM "file://${entityPath}">]`,
    ).replace('Haltfest', '&brand;');

    const result = openTestCatalog().importFiles({ 'catalog.xml': content });

    await expect(result).rejects.toThrow('undefined entity');
  });
});
