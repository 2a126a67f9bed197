import { combineOptions } from '../combine-options';
import type { ProductFamily, ProductRange } from '../product-family';

const MODULES_PER_ROW = 12;

const circuitBreakers: ProductFamily = {
  categories: ['Modular devices', 'Circuit breakers'],
  description: 'Miniature circuit breaker for the DIN rail, with terminals for wires and a busbar.',
  hasNewArticle: true,
  variants: combineOptions({
    current: [16, 10, 20, 32, 13, 25, 6, 40, 50, 63, 4, 2],
    curve: [
      { letter: 'B', priceFactor: 1 },
      { letter: 'C', priceFactor: 1.45 },
      { letter: 'D', priceFactor: 2.4 },
    ],
    poleCount: [1, 3, 2, 4],
    capacity: [
      { label: '6 kA', priceFactor: 1 },
      { label: '10 kA', priceFactor: 1.35 },
      { label: '15 kA', priceFactor: 2.1 },
    ],
  }).map(({ current, curve, poleCount, capacity }) => ({
    name: `Circuit breaker ${curve.letter}${current}, ${poleCount}-pole, ${capacity.label}`,
    attributes: {
      'Rated current': `${current} A`,
      'Tripping curve': curve.letter,
      'Number of poles': poleCount,
      'Breaking capacity': capacity.label,
      'Rated voltage': '230/400 V',
    },
    // 16 A is made in the largest volume and is the cheapest rating.
    listPriceEuros:
      (7.1 + Math.abs(current - 16) * 0.28) * poleCount ** 1.15 * curve.priceFactor * capacity.priceFactor,
    illustration: { kind: 'circuitBreaker', poleCount, rating: `${curve.letter}${current}` },
  })),
};

const residualCurrentDevices: ProductFamily = {
  categories: ['Modular devices', 'Residual current devices'],
  description: 'Residual current device for the DIN rail, with test button and contact position indicator.',
  variants: combineOptions({
    current: [40, 63, 25, 80, 16, 100],
    residualCurrent: [30, 300, 100, 500],
    poleCount: [4, 2],
    rcdType: [
      { letter: 'A', priceFactor: 1 },
      { letter: 'F', priceFactor: 2.3 },
      { letter: 'B', priceFactor: 7.5 },
    ],
  }).map(({ current, residualCurrent, poleCount, rcdType }) => ({
    name: `RCD ${current} A, ${residualCurrent} mA, ${poleCount}-pole, type ${rcdType.letter}`,
    attributes: {
      'Rated current': `${current} A`,
      'Residual current': `${residualCurrent} mA`,
      'Number of poles': poleCount,
      'RCD type': rcdType.letter,
    },
    listPriceEuros: (current * 1.1 + poleCount * 6 + residualCurrent * 0.12) * rcdType.priceFactor,
    illustration: { kind: 'residualCurrentDevice', poleCount, rating: `${current} A` },
  })),
};

const surgeArresters: ProductFamily = {
  categories: ['Modular devices', 'Surge arresters'],
  description: 'Surge protective device with plug-in modules and a status window for each pole.',
  variants: combineOptions({
    arrester: [
      { type: '2', dischargeCurrent: '40 kA', eurosPerPole: 52 },
      { type: '1+2', dischargeCurrent: '50 kA', eurosPerPole: 128 },
      { type: '3', dischargeCurrent: '10 kA', eurosPerPole: 41 },
    ],
    network: [
      { system: 'TN-S', poleCount: 4 },
      { system: 'TT', poleCount: 4 },
      { system: 'TN-C', poleCount: 3 },
      { system: 'TN', poleCount: 2 },
    ],
  }).map(({ arrester, network }) => ({
    name: `Surge arrester type ${arrester.type}, ${network.poleCount}-pole, ${network.system}`,
    attributes: {
      'Arrester type': `Type ${arrester.type}`,
      'Number of poles': network.poleCount,
      'Earthing system': network.system,
      'Discharge current': arrester.dischargeCurrent,
    },
    listPriceEuros: arrester.eurosPerPole * network.poleCount,
    illustration: { kind: 'surgeArrester', poleCount: network.poleCount },
  })),
};

const fuseLinks: ProductFamily = {
  categories: ['Boards and fuses', 'Fuse links'],
  description: 'Ceramic fuse link with a coloured indicator, for cable and line protection.',
  priceUnit: 100,
  variants: combineOptions({
    current: [35, 16, 63, 25, 20, 10, 50, 6, 4, 2],
    size: [
      { code: 'D02', minCurrent: 20, maxCurrent: 63, euros: 96 },
      { code: 'D01', minCurrent: 2, maxCurrent: 16, euros: 74 },
      { code: 'DII', minCurrent: 2, maxCurrent: 25, euros: 118 },
      { code: 'DIII', minCurrent: 35, maxCurrent: 63, euros: 172 },
    ],
  })
    .filter(({ current, size }) => current >= size.minCurrent && current <= size.maxCurrent)
    .map(({ current, size }) => ({
      name: `Fuse link ${size.code}, ${current} A, gG`,
      attributes: { 'Rated current': `${current} A`, Size: size.code, 'Utilisation category': 'gG' },
      listPriceEuros: size.euros + current * 0.6,
      packSize: 10,
      illustration: { kind: 'fuseLink', rating: `${current} A` },
    })),
};

const distributionBoards: ProductFamily = {
  categories: ['Boards and fuses', 'Distribution boards'],
  description: 'Insulated small distribution board with DIN rails and push-in N and PE terminals.',
  variants: combineOptions({
    rowCount: [3, 4, 2, 1, 5],
    mounting: [
      { label: 'Flush', ipRating: 'IP30', priceFactor: 1 },
      { label: 'Surface', ipRating: 'IP30', priceFactor: 1.08 },
      { label: 'Cavity wall', ipRating: 'IP30', priceFactor: 1.2 },
      { label: 'Outdoor', ipRating: 'IP65', priceFactor: 1.9 },
    ],
    door: [
      { label: 'Steel', euros: 34 },
      { label: 'Clear', euros: 46 },
    ],
  }).map(({ rowCount, mounting, door }) => ({
    name: `${mounting.label} distribution board, ${rowCount}-row, ${door.label.toLowerCase()} door`,
    attributes: {
      'Number of rows': rowCount,
      'Number of modules': rowCount * MODULES_PER_ROW,
      Mounting: mounting.label,
      Door: door.label,
      'IP rating': mounting.ipRating,
    },
    listPriceEuros: (door.euros + rowCount * 27) * mounting.priceFactor,
    illustration: { kind: 'distributionBoard', rowCount },
  })),
};

export const CIRCUIT_PROTECTION: ProductRange = {
  category: 'Distribution and protection',
  discountGroup: 'PROTECTION',
  manufacturers: ['Leitwerk', 'Voltrand', 'Sicuron', 'Amperholt', 'Dreiphas', 'Ohmstedt'],
  families: [circuitBreakers, residualCurrentDevices, surgeArresters, fuseLinks, distributionBoards],
};
