import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { readTextList } from '../../src/material-lists/read-text';
import { EXPECTED_ITEMS, summarizeRows } from './summarize-rows';

async function readItems(content: string | Uint8Array) {
  return summarizeRows(await readTextList(Buffer.from(content)));
}

describe('text and CSV', () => {
  it.each([
    ['a German header', 'Artikelnummer;Menge\r\n048210;120\r\nMBN116;5\r\n'],
    ['an English header', 'Qty,Item #\n120,048210\n5,MBN116'],
    [
      'an abbreviated header',
      'Pos.;Lief.-Art.-Nr.;Text;Best.-Menge\n10;048210;Klemme;120,00\n20;MBN116;LS;5,00',
    ],
    ['a header above free text', 'Artikelnummer Menge\n048210 120\nMBN116 5'],
    ['the unused rows of a form', 'Nr.;Artikel;Menge\n1;048210;120\n2;MBN116;5\n3;;\n4;;'],
    ['both items in one line', '120m 048210 und 5x MBN116'],
    ['tabs', 'Pos.\tArt.-Nr.\tAnzahl\tPreis\n1\t048210\t120\t2,84\n2\tMBN116\t5\t12'],
    ['title rows', 'Bestellnummer;4711\nBaustelle Auefeld;\n;\nArtikel;Menge\n048210;120\nMBN116;5'],
    ['a repeated header', 'EAN;Menge\n048210;120\nEAN;Menge\nMBN116;5'],
    ['a total row', 'Artikel;Menge;Preis\n048210;120;1,00\nMBN116;5;2,00\nSumme;125;3,00 €'],
    ['no header, positions and free text', '1\t120m 048210\n2\t5x MBN116'],
    ['text wrappers', 'Artikelnummer;Menge\n\'048210;120\n"=""MBN116""";5'],
    ['no header', '048210;120\nMBN116;5'],
    ['no header and commas', '048210,120\nMBN116,5'],
    ['no header and the quantity first', '120\t048210\n5\tMBN116'],
    ['no header, positions and prices', '1;048210;Kabel;120;68,40\n2;MBN116;LS B16;5;2,84'],
    ['no header and units', '048210;120;m;100\nMBN116;5;Stk;1'],
    ['a delimiter hint', 'sep=;\n048210;120\nMBN116;5'],
    ['exponents', '048210;1.20E+02\nMBN116;5.00E+00'],
    ['fullwidth digits', '048210;１２０\nMBN116;５'],
    ['a Markdown table', '| Item | Qty |\n|---|---|\n| 048210 | 120 |\n| MBN116 | 5 |'],
    ['a heading above free text', 'Material:\n120m 048210\n\nMBN116, 5 Stk'],
  ])('reads a list with %s', async (_name, text) => {
    expect(await readItems(text)).toEqual(EXPECTED_ITEMS);
  });

  it.each(['utf-8', 'windows-1252', 'cp850', 'utf-16'])('decodes %s', async (encoding) => {
    const bytes = iconv.encode('Bezeichnung;Stück\nAderendhülse grün 2,5mm²;500\n', encoding);

    expect(await readItems(bytes)).toEqual([['Aderendhülse grün 2,5mm²', 500]]);
  });

  it.each(['Dübel', 'weiß', '3×1,5'])('decodes a pasted line as short as "2x %s"', async (word) => {
    expect(await readItems(`2x ${word}`)).toEqual([[word, 2]]);
  });

  it('keeps inch marks', async () => {
    expect(await readItems('Item;Qty\n19" shelf;2\n"Socket 3/4"" 17mm";3')).toEqual([
      ['19" shelf', 2],
      ['Socket 3/4" 17mm', 3],
    ]);
  });

  it('does not split free text at decimal commas', async () => {
    expect(await readItems('100m nym 3x1,5\n50m nym 5x2,5')).toEqual([
      ['nym 3x1,5', 100],
      ['nym 5x2,5', 50],
    ]);
  });

  it.each([
    '2x Patchkabel, 5 m',
    '2x Patchkabel, 5 m grau',
    '2x H07V-K 1,5, 100 m Ring, RAL 5015',
    '2x LS, 16 A, 1 polig',
    '7x Relais, 2 Wechsler',
    '10x Dose, 5 für oben',
  ])('reads "%s" as one item', async (line) => {
    expect(await readItems(line)).toHaveLength(1);
  });

  it('takes a bare number as the quantity if it ends every line', async () => {
    expect(await readItems('NYM 3x1,5 100\nSchalterdose 25\nLS B16 10')).toEqual([
      ['NYM 3x1,5', 100],
      ['Schalterdose', 25],
      ['LS B16', 10],
    ]);
  });

  it('does not take position numbers for quantities', async () => {
    expect(await readItems('1 NYM 3x1,5 300 m\n2 12 Stk Steckdose\n3 NYY 5x6 40 m')).toEqual([
      ['NYM 3x1,5', 300],
      ['Steckdose', 12],
      ['NYY 5x6', 40],
    ]);
  });

  it('numbers rows by their line in the file', async () => {
    const rows = await readTextList(Buffer.from('Site A\nItem;Qty\n"Box\ndeep";1\n\nLid;2'));

    expect(rows.map((row) => row.rowNumber)).toEqual([3, 6]);
  });

  it('keeps an item that stands above a pasted table', async () => {
    expect(await readItems('120m 048210\nArtikel\tMenge\nMBN116\t5')).toEqual(EXPECTED_ITEMS);
  });

  it('keeps an item that was typed below a pasted table', async () => {
    expect(await readItems('Pos\tArtikel\tMenge\n1\t048210\t120\n5x MBN116')).toEqual(EXPECTED_ITEMS);
  });

  it.each([
    ['decimal commas', 'Artikel;Menge;Preis\n048210;1,000;46,1 €', 1],
    ['decimal points', 'Item,Qty,Price\n048210,"1,000",46.10', 1000],
    ['no other number', 'Artikel;Menge\n048210;1,000', 'ambiguousQuantity'],
    ['a point only in a position number', 'Pos;Artikel;Menge\n1.1;048210;1,000', 'ambiguousQuantity'],
    ['both conventions', 'Artikel;Menge;Preis;Summe\n048210;1,000;46,10;46.10', 'ambiguousQuantity'],
  ])('reads 1,000 in a file with %s', async (_name, text, expectedQuantity) => {
    expect(await readItems(text)).toEqual([['048210', expectedQuantity]]);
  });

  it.each([
    ['an empty cell', 'Artikel;Menge\n048210;', 'missingQuantity'],
    ['a word', 'Artikel;Menge\n048210;viele', 'invalidQuantity'],
    ['a range', 'Artikel;Menge\n048210;2-3', 'invalidQuantity'],
    ['an unquoted delimiter', 'Item,Qty\n048210,1,000', 'invalidQuantity'],
    ['a column of unknown name', 'Artikelnummer;Text;Soll\n048210;Kabel;120', 'ambiguousQuantity'],
    ['a column of unknown name beside a text', 'Material;Soll;Einheit\n048210;120;m', 'ambiguousQuantity'],
    ['two numbers without a header', '048210;120;50', 'ambiguousQuantity'],
  ])('does not guess the quantity from %s', async (_name, text, problem) => {
    expect(await readItems(text)).toEqual([['048210', problem]]);
  });

  it('names the line of a quotation mark that is not closed', async () => {
    await expect(readItems('Item;Qty\nBox;1\n"Lid;2\nTape;3')).rejects.toThrow(/^Line 3: /);
  });
});
