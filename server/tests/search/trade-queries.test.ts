import { describe, expect, it } from 'vitest';
import { createTestEngine } from './test-engine';

const NYM = 'NYM-J 3x1,5 Mantelleitung';
const BREAKER = 'Leitungsschutzschalter B 16 A';
const RCD = 'FI-Schutzschalter 40 A 30 mA';
const CONNECTOR = 'WAGO Verbindungsklemme 221-413';
const WAGO_TERMINAL = 'WAGO Klemme 221-412';
const CAVITY_BOX = 'Hohlwanddose';
const CONTACTOR = 'Installationsschütz 230 V';
const SOCKET = 'Schutzkontakt-Steckdose 230 V reinweiß berührungsgeschützt';
const FERRULE = 'Aderendhülse 1,5 mm²';
const PHONE_CABLE = 'J-Y(St)Y 4x2x0,6';
const PATCH_PANEL = '19" Patchpanel';

const LOOKALIKES = [
  'NYM-J 3x2,5 Mantelleitung',
  'NYM-J 5x1,5 Mantelleitung',
  'Leitungsschutzschalter C 16 A',
  'Leitungsschutzschalter B 6 A',
  'FI-Schutzschalter 40 A 300 mA',
  'Schutzkontakt-Steckdose anthrazit',
  'Aderendhülse 16 mm²',
  'J-Y(St)Y 2x2x0,6',
  'Bewegungsmelder',
];

const { search, searchNames } = createTestEngine([
  ...LOOKALIKES,
  NYM,
  BREAKER,
  RCD,
  CONNECTOR,
  WAGO_TERMINAL,
  CAVITY_BOX,
  CONTACTOR,
  SOCKET,
  FERRULE,
  PHONE_CABLE,
  PATCH_PANEL,
]);

describe("an electrician's query", () => {
  it.each([
    ['nym 3x1,5', [NYM]],
    ['NYM-J 3 x 1.5 mm²', [NYM]],
    ['nymj3x1,5', [NYM]],
    ['nym3x1,5', [NYM]],
    ['LS B16', [BREAKER]],
    ['automat b16', [BREAKER]],
    ['mcb b16', [BREAKER]],
    ['circuit breaker b16', [BREAKER]],
    ['FI 40A 30mA', [RCD]],
    ['fi 40/0,03', [RCD]],
    ['rcd 40a 30ma', [RCD]],
    ['wago 221-413', [CONNECTOR]],
    ['221413', [CONNECTOR]],
    ['klemme', [WAGO_TERMINAL, CONNECTOR]],
    ['wagoklemme', [WAGO_TERMINAL, CONNECTOR]],
    ['hohlwand dose', [CAVITY_BOX]],
    ['schütz 230v', [CONTACTOR]],
    ['schuko reinweiss', [SOCKET]],
    ['aderendhuelsen 1,5', [FERRULE]],
    ['bewegunsmelder', ['Bewegungsmelder']],
    ['J-Y(St)Y 4x2x0,6', [PHONE_CABLE]],
    ['19" patch', [PATCH_PANEL]],
    ['NOT AND', []],
    ['**', []],
  ])('%s finds exactly %j', (query, expectedNames) => {
    expect(searchNames(query)).toEqual(expectedNames);
  });

  it('is returned with its typo corrected', () => {
    expect(search('bewegunsmelder').correctedQuery).toBe('bewegungsmelder');
  });
});
