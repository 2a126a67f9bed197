/** Each unit's normal form with its other spellings, all in the normalizer's lower-case ASCII. */
const SPELLINGS_BY_UNIT: Record<string, string[]> = {
  qmm: ['mm2', 'mmq', 'sqmm', 'quadrat'],
  mm: ['millimeter'],
  cm: [],
  m: ['meter', 'metre', 'mtr'],
  zoll: ['inch'],
  ma: [],
  a: ['amp', 'amps', 'ampere'],
  ka: [],
  v: ['volt'],
  vac: [],
  vdc: [],
  kv: [],
  w: ['watt'],
  kw: [],
  va: [],
  kva: [],
  mah: [],
  ah: [],
  hz: [],
  uf: [],
  ohm: [],
  k: ['kelvin'],
  lm: ['lumen'],
  ml: [],
  kg: [],
  te: ['ple'],
  p: ['po', 'pol', 'poli', 'polig', 'polige', 'poliger', 'poliges', 'pole', 'poles', 'plg'],
  fach: ['gang'],
  leiter: ['way'],
  adrig: ['adr', 'core'],
  phasig: ['phase'],
  reihig: ['rhg', 'reih', 'row'],
  teilig: ['tlg'],
  port: ['ports'],
  stk: ['stck', 'stueck', 'pcs'],
};

const UNITS_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_UNIT).flatMap(([unit, spellings]) =>
    [unit, ...spellings].map((spelling) => [spelling, unit] as const),
  ),
);

/** Returns the normal form of a unit, or undefined if `spelling` is no unit. */
export function findUnit(spelling: string): string | undefined {
  return UNITS_BY_SPELLING.get(spelling);
}
