import { describe, expect, it } from 'vitest';
import { parseLine } from '../../src/material-lists/parse-line';

describe('parseLine', () => {
  it.each([
    ['100m nym 3x1,5', 'nym 3x1,5', 100, 'meter'],
    ['2,5 m H07RN-F 5G6', 'H07RN-F 5G6', 2.5, 'meter'],
    ['10x LS B16 hager', 'LS B16 hager', 10, 'piece'],
    ['10xLS B16', 'LS B16', 10, 'piece'],
    ['10 x 10410016', '10410016', 10, 'piece'],
    ['10×221-413', '221-413', 10, 'piece'],
    ['10x 16A Sicherung', '16A Sicherung', 10, 'piece'],
    ['5x 2m Patchkabel', '2m Patchkabel', 5, 'piece'],
    ['5 Stk. Rahmen 2-fach', 'Rahmen 2-fach', 5, 'piece'],
    ['2 Ringe NYM 5x2,5', 'NYM 5x2,5', 2, 'pack'],
    ['zwei Rollen Isoband', 'Isoband', 2, 'pack'],
    ['3 boxes of cable ties', 'cable ties', 3, 'pack'],
    ['two boxes of cable ties', 'cable ties', 2, 'pack'],
    ['1 Kiste Dübel 6mm', 'Dübel 6mm', 1, 'pack'],
    ['2 x 50er Pack Wago', 'Wago', 2, 'pack'],
    ['3 Stangen Rohr M20', 'Rohr M20', 3, 'piece'],
    ['10no. 1G back box', '1G back box', 10, 'piece'],
    ['6 off 32A RCBO', '32A RCBO', 6, 'piece'],
    ['x10 LS B16', 'LS B16', 10, 'piece'],
    ['1 000 m NYM', 'NYM', 1000, 'meter'],
    ['1,5 km NYY', 'NYY', 1.5, 'kilometer'],
    ['10 Steckdosen weiß', 'Steckdosen weiß', 10, null],
    ['4 Xenon Lampen', 'Xenon Lampen', 4, null],
    ['5 048210', '048210', 5, null],
    ['5;048210', '048210', 5, null],
  ])('reads the leading quantity of "%s"', (line, description, amount, unit) => {
    expect(parseLine(line)).toMatchObject({ description, quantity: { amount, unit } });
  });

  it.each([
    ['Wago 221-413, 2 Pack', 'Wago 221-413', 2, 'pack'],
    ['nym 3x1,5 100m', 'nym 3x1,5', 100, 'meter'],
    ['NYM 3 x 1,5 - 50 Meter', 'NYM 3 x 1,5', 50, 'meter'],
    ['LS B16 10x', 'LS B16', 10, 'piece'],
    ['LS B16 x 10', 'LS B16', 10, 'piece'],
    ['2m Patchkabel (5 Stück)', '2m Patchkabel', 5, 'piece'],
    ['FI 40A 4pol: 3', 'FI 40A 4pol', 3, null],
    ['Dose tief, Menge: 25', 'Dose tief', 25, null],
    ['048210 120', '048210', 120, null],
    ['048210 (120)', '048210', 120, null],
    ['#048210 120', '048210', 120, null],
    ['048210x120', '048210', 120, 'piece'],
    ['3 048210 120 Klemme', '048210 Klemme', 120, null],
    ['MBN116,10', 'MBN116', 10, null],
    ['NYM 3x1,5 100m für Küche', 'NYM 3x1,5 für Küche', 100, 'meter'],
  ])('reads the quantity after the item in "%s"', (line, description, amount, unit) => {
    expect(parseLine(line)).toMatchObject({ description, quantity: { amount, unit } });
  });

  it.each([
    '3x1,5 nym',
    '3 x 1,5 nym',
    '5x16 NYY',
    'NYY 5 x 16',
    '2x36W Wannenleuchte',
    'EVG 1x 18-36W',
    'Schraube M6 x 40',
    'Isolierband 19 mm x 20 m',
    '16 A Sicherung',
    '2 fach Rahmen',
    'two way switch',
    '2NO Hilfsschalter',
    '3-polig LS C16',
    '20340 Kupplung',
    'Kupplung 310',
    '4 012345 678901',
  ])('finds no quantity in "%s"', (line) => {
    expect(parseLine(line)).toMatchObject({ description: line, quantity: { amount: null, problem: null } });
  });

  it.each([
    '- 10x LS B16',
    '• 10x LS B16',
    '✅ 10x LS B16',
    '- [ ] 10x LS B16',
    '3. 10x LS B16',
    '3) LS B16 10x',
    'Pos. 1.2 10x LS B16',
    '[08.01.27, 07:12:45] Jan Becker: 10x LS B16',
    '[07:12, 8.1.2027] +49 170 1234567: 10x LS B16',
    '1/8/27, 7:12 AM - Jan: 10x LS B16',
    'Bitte noch 10x LS B16 bestellen, danke!',
    '"10x LS B16"',
    'LS B16 10x 2,84 € 28,40 €',
  ])('ignores the text around the item in "%s"', (line) => {
    expect(parseLine(line)).toMatchObject({ description: 'LS B16', quantity: { amount: 10 } });
  });

  it('removes the label of an article number', () => {
    expect(parseLine('5x Art.-Nr. 048210').identifiers).toEqual(['048210']);
  });

  it('takes a leading article number as an identifier', () => {
    expect(parseLine('048210 Klemme 3-fach 50 Stk').identifiers).toContain('048210');
  });

  it.each(['2x100m NYM 3x1,5', '2 Ringe NYM 3x1,5 100 m', 'NYM 3x1,5 2 Ringe à 100m', 'NYM 3x1,5 2x100m'])(
    'reads the length of each ring in "%s"',
    (line) => {
      expect(parseLine(line).quantity).toMatchObject({ amount: 2, metersEach: 100 });
    },
  );

  it.each([
    ['1.000 m NYM 3x1.5', 'ambiguousQuantity'],
    ['048210 Kupplung 310', 'ambiguousQuantity'],
    ['048210 0', 'invalidQuantity'],
    ['048210 -5', 'invalidQuantity'],
    ['048210 100000', 'quantityTooLarge'],
  ])('reports the quantity of "%s" as %s', (line, problem) => {
    expect(parseLine(line).quantity.problem).toBe(problem);
  });
});
