import { COLOR_LABELS, formatColor } from '../../colors';
import { combineOptions } from '../../combine-options';
import type { ProductFamily } from '../../product-family';

const leverConnectors: ProductFamily = {
  categories: ['Connection', 'Lever connectors'],
  description:
    'Reusable splicing connector for solid, stranded and fine-stranded conductors, with test slot.',
  priceUnit: 100,
  hasNewArticle: true,
  variants: combineOptions({
    conductorCount: [3, 2, 5],
    size: [
      { crossSection: 4, current: 32, eurosPerConductor: 16 },
      { crossSection: 6, current: 41, eurosPerConductor: 34 },
      { crossSection: 2.5, current: 24, eurosPerConductor: 13.5 },
    ],
  }).map(({ conductorCount, size }) => ({
    name: `Lever connector, ${conductorCount}-way, ${size.crossSection} mm²`,
    attributes: {
      'Cross-section': `${size.crossSection} mm²`,
      'Number of conductors': conductorCount,
      'Rated current': `${size.current} A`,
      'Rated voltage': '450 V',
    },
    listPriceEuros: conductorCount * size.eurosPerConductor,
    packSize: 50,
    illustration: { kind: 'leverConnector', conductorCount },
  })),
};

const terminalBlocks: ProductFamily = {
  categories: ['Connection', 'Terminal blocks'],
  description: 'Feed-through terminal for the DIN rail, with two jumper slots and a marker holder.',
  priceUnit: 100,
  variants: combineOptions({
    color: ['gray', 'blue', 'greenYellow', 'orange', 'red', 'black'],
    crossSection: [2.5, 4, 1.5, 6, 10, 16, 35],
    clamp: [
      { label: 'Push-in', priceFactor: 1.1 },
      { label: 'Screw', priceFactor: 1 },
      { label: 'Spring', priceFactor: 1.05 },
    ],
  }).map(({ color, crossSection, clamp }) => ({
    name: `${clamp.label} terminal block ${crossSection} mm², ${formatColor(color)}`,
    attributes: {
      'Cross-section': `${crossSection} mm²`,
      Colour: COLOR_LABELS[color],
      Connection: clamp.label,
    },
    listPriceEuros: (48 + crossSection * 17) * clamp.priceFactor * (color === 'greenYellow' ? 3 : 1),
    packSize: crossSection < 10 ? 50 : 10,
    illustration: { kind: 'terminalBlock', color },
  })),
};

const wireFerrules: ProductFamily = {
  categories: ['Connection', 'Wire ferrules'],
  description: 'Tinned copper ferrule with a colour-coded insulating collar.',
  priceUnit: 100,
  variants: combineOptions({
    size: [
      { crossSection: 1.5, color: 'black' },
      { crossSection: 2.5, color: 'blue' },
      { crossSection: 1, color: 'red' },
      { crossSection: 0.75, color: 'gray' },
      { crossSection: 6, color: 'yellow' },
      { crossSection: 10, color: 'red' },
      { crossSection: 4, color: 'gray' },
      { crossSection: 16, color: 'blue' },
      { crossSection: 0.5, color: 'white' },
    ],
    length: [12, 10, 18, 8],
    style: [
      { label: 'Wire ferrule', conductorCount: 1 },
      { label: 'Twin wire ferrule', conductorCount: 2 },
    ],
  }).map(({ size, length, style }) => ({
    name: `${style.label} ${size.crossSection} mm², ${length} mm, ${formatColor(size.color)}`,
    attributes: {
      'Cross-section': `${size.crossSection} mm²`,
      Length: `${length} mm`,
      Colour: COLOR_LABELS[size.color],
      'Number of conductors': style.conductorCount,
    },
    listPriceEuros: (0.6 + size.crossSection * 0.7 + length * 0.11) * style.conductorCount,
    packSize: 100,
    illustration: { kind: 'wireFerrule', color: size.color },
  })),
};

const ceePlugs: ProductFamily = {
  categories: ['Connection', 'CEE plugs'],
  description: 'Impact-resistant industrial plug with nickel-plated pins and a strain relief.',
  variants: combineOptions({
    current: [16, 32, 63],
    poleCount: [5, 3, 4],
    ipRating: ['IP44', 'IP67'],
  }).map(({ current, poleCount, ipRating }) => ({
    name: `CEE plug ${current} A, ${poleCount}-pole, ${ipRating}`,
    attributes: {
      'Rated current': `${current} A`,
      'Number of poles': poleCount,
      'Rated voltage': poleCount === 3 ? '230 V' : '400 V',
      'IP rating': ipRating,
    },
    listPriceEuros: (poleCount + current ** 2 * 0.011) * (ipRating === 'IP67' ? 2.1 : 1),
    illustration: { kind: 'ceePlug', poleCount },
  })),
};

export const CONNECTION_FAMILIES = [leverConnectors, terminalBlocks, wireFerrules, ceePlugs];
