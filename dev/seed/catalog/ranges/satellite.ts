import { COLOR_LABELS, formatColor } from '../colors';
import { combineOptions } from '../combine-options';
import type { ProductFamily, ProductRange } from '../product-family';

const satelliteDishes: ProductFamily = {
  categories: ['Reception', 'Satellite dishes'],
  description: 'Powder-coated offset dish with a folding feed arm and a pre-assembled mast clamp.',
  variants: combineOptions({
    diameter: [80, 60, 100, 120],
    color: ['gray', 'anthracite', 'white', 'red'],
    material: ['Aluminium', 'Steel'],
  }).map(({ diameter, color, material }) => ({
    name: `Satellite dish ${diameter} cm, ${material.toLowerCase()}, ${formatColor(color)}`,
    attributes: { Diameter: `${diameter} cm`, Colour: COLOR_LABELS[color], Material: material },
    listPriceEuros: diameter ** 2 * (material === 'Aluminium' ? 0.021 : 0.012),
    illustration: { kind: 'satelliteDish', color },
  })),
};

const lnbs: ProductFamily = {
  categories: ['Reception', 'LNBs'],
  description: 'Universal LNB for HD and UHD reception, with a sliding weather cover.',
  variants: combineOptions({
    lnbType: [
      { label: 'Quad', outputCount: 4 },
      { label: 'Twin', outputCount: 2 },
      { label: 'Single', outputCount: 1 },
      { label: 'Quattro', outputCount: 4 },
    ],
    noiseFigure: [0.1, 0.3],
    feedDiameter: [40, 23],
  }).map(({ lnbType, noiseFigure, feedDiameter }) => ({
    name: `${lnbType.label} LNB, ${feedDiameter} mm feed, ${noiseFigure} dB`,
    attributes: {
      'Number of outputs': lnbType.outputCount,
      'Noise figure': `${noiseFigure} dB`,
      'Feed diameter': `${feedDiameter} mm`,
    },
    listPriceEuros: 9 + lnbType.outputCount * 7.5 - noiseFigure * 12,
    illustration: { kind: 'lnb', outputCount: lnbType.outputCount },
  })),
};

const coaxialCables: ProductFamily = {
  categories: ['Signal distribution', 'Coaxial cables'],
  description: 'Low-loss 75 Ω cable with metre marks, for satellite, cable and terrestrial television.',
  unit: 'm',
  priceUnit: 100,
  variants: combineOptions({
    screening: [120, 100, 135, 90],
    color: ['white', 'black'],
    packSize: [100, 250, 50, 500],
  }).map(({ screening, color, packSize }) => ({
    name: `Coaxial cable ${screening} dB, ${formatColor(color)}, ${packSize} m`,
    attributes: {
      'Screening attenuation': `${screening} dB`,
      'Sheath colour': COLOR_LABELS[color],
      Impedance: '75 Ω',
    },
    listPriceEuros: screening * 0.9 - 48 + 400 / packSize,
    packSize,
    copperKgPerKm: 19,
    illustration: { kind: 'coaxialCable', color },
  })),
};

export const SATELLITE: ProductRange = {
  category: 'Satellite technology',
  discountGroup: 'SATELLITE',
  manufacturers: ['Orbitan', 'Satronis', 'Fernwelle', 'Azimuta'],
  families: [satelliteDishes, lnbs, coaxialCables],
};
