import { combineOptions } from '../combine-options';
import type { ProductFamily, ProductRange, ProductVariant } from '../product-family';

const EXTRA_WARM_WHITE = { kelvin: 2700, tone: 'warm' } as const;
const WARM_WHITE = { kelvin: 3000, tone: 'warm' } as const;
const NEUTRAL_WHITE = { kelvin: 4000, tone: 'neutral' } as const;
const DAYLIGHT = { kelvin: 6500, tone: 'daylight' } as const;

const NOT_DIMMABLE = { nameSuffix: '', label: 'None', priceFactor: 1 };
const PHASE_CUT = { nameSuffix: ', dimmable', label: 'Phase-cut', priceFactor: 1.55 };
const DALI = { nameSuffix: ', DALI', label: 'DALI', priceFactor: 1.7 };

function createLightAttributes(
  watts: number,
  lumensPerWatt: number,
  kelvin: number,
): ProductVariant['attributes'] {
  return {
    Power: `${watts} W`,
    'Luminous flux': `${Math.round((watts * lumensPerWatt) / 10) * 10} lm`,
    'Colour temperature': `${kelvin} K`,
  };
}

const ledBulbs: ProductFamily = {
  categories: ['LED lamps', 'LED bulbs'],
  description: 'Frosted LED lamp in the classic pear shape, rated for 25,000 hours.',
  hasNewArticle: true,
  variants: combineOptions({
    watts: [8, 4.5, 11, 14, 6, 2.5],
    light: [EXTRA_WARM_WHITE, NEUTRAL_WHITE, DAYLIGHT, WARM_WHITE],
    cap: ['E27', 'E14'],
    dimming: [NOT_DIMMABLE, PHASE_CUT],
  }).map(({ watts, light, cap, dimming }) => ({
    name: `LED bulb ${cap}, ${watts} W, ${light.kelvin} K${dimming.nameSuffix}`,
    attributes: { Cap: cap, ...createLightAttributes(watts, 102, light.kelvin), Dimming: dimming.label },
    listPriceEuros: (1.9 + watts * 0.27) * dimming.priceFactor,
    illustration: { kind: 'ledBulb', tone: light.tone },
  })),
};

const ledSpots: ProductFamily = {
  categories: ['LED lamps', 'LED spots'],
  description: 'Mains-voltage reflector lamp with a glass body and a colour rendering index of 90.',
  variants: combineOptions({
    watts: [4.5, 6.5, 3, 8],
    light: [EXTRA_WARM_WHITE, WARM_WHITE, NEUTRAL_WHITE, DAYLIGHT],
    beamAngle: [36, 60, 24],
    dimming: [NOT_DIMMABLE, PHASE_CUT],
  }).map(({ watts, light, beamAngle, dimming }) => ({
    name: `LED spot GU10, ${watts} W, ${light.kelvin} K, ${beamAngle}°${dimming.nameSuffix}`,
    attributes: {
      Cap: 'GU10',
      ...createLightAttributes(watts, 80, light.kelvin),
      'Beam angle': `${beamAngle}°`,
      Dimming: dimming.label,
    },
    listPriceEuros: (2.2 + watts * 0.42) * dimming.priceFactor,
    illustration: { kind: 'ledSpot', tone: light.tone },
  })),
};

const ledTubes: ProductFamily = {
  categories: ['LED lamps', 'LED tubes'],
  description: 'Shatterproof replacement for a T8 fluorescent tube, rated for 50,000 hours.',
  variants: combineOptions({
    tube: [
      { length: 1500, watts: 20 },
      { length: 1200, watts: 15 },
      { length: 600, watts: 8 },
      { length: 900, watts: 11 },
    ],
    light: [NEUTRAL_WHITE, DAYLIGHT, WARM_WHITE],
    ballast: [
      { label: 'Magnetic', priceFactor: 1 },
      { label: 'Electronic', priceFactor: 1.7 },
    ],
  }).map(({ tube, light, ballast }) => ({
    name: `LED tube T8, ${tube.length} mm, ${light.kelvin} K, for ${ballast.label.toLowerCase()} ballast`,
    attributes: {
      Cap: 'G13',
      Length: `${tube.length} mm`,
      ...createLightAttributes(tube.watts, 140, light.kelvin),
      Ballast: ballast.label,
    },
    listPriceEuros: (5 + tube.watts * 0.45) * ballast.priceFactor,
    packSize: 10,
    illustration: { kind: 'ledTube', tone: light.tone },
  })),
};

const ledPanels: ProductFamily = {
  categories: ['Luminaires', 'LED panels'],
  description: 'Low-glare panel for grid ceilings in offices and schools, with a flicker-free driver.',
  variants: combineOptions({
    size: ['620×620', '595×595', '1195×295'],
    watts: [33, 40, 28],
    light: [NEUTRAL_WHITE, WARM_WHITE, DAYLIGHT],
    dimming: [NOT_DIMMABLE, DALI],
  }).map(({ size, watts, light, dimming }) => ({
    name: `LED panel ${size} mm, ${watts} W, ${light.kelvin} K${dimming.nameSuffix}`,
    attributes: {
      Size: `${size} mm`,
      ...createLightAttributes(watts, 120, light.kelvin),
      Dimming: dimming.label,
    },
    listPriceEuros: (24 + watts * 0.9) * dimming.priceFactor,
    illustration: { kind: 'ledPanel', tone: light.tone },
  })),
};

const downlights: ProductFamily = {
  categories: ['Luminaires', 'Downlights'],
  description: 'Shallow recessed luminaire with an aluminium body, spring clips and a loop-in terminal.',
  hasNewArticle: true,
  variants: combineOptions({
    housing: [
      { cutOut: 68, watts: 6 },
      { cutOut: 100, watts: 9 },
      { cutOut: 150, watts: 14 },
      { cutOut: 200, watts: 24 },
    ],
    light: [WARM_WHITE, NEUTRAL_WHITE, EXTRA_WARM_WHITE, DAYLIGHT],
    ipRating: ['IP44', 'IP65'],
    dimming: [PHASE_CUT, NOT_DIMMABLE, DALI],
  }).map(({ housing, light, ipRating, dimming }) => ({
    name: `LED downlight ${housing.watts} W, ${light.kelvin} K, ${ipRating}${dimming.nameSuffix}`,
    attributes: {
      'Cut-out': `${housing.cutOut} mm`,
      ...createLightAttributes(housing.watts, 95, light.kelvin),
      'IP rating': ipRating,
      Dimming: dimming.label,
    },
    listPriceEuros: ((ipRating === 'IP65' ? 12 : 7) + housing.watts * 1.2) * dimming.priceFactor,
    illustration: { kind: 'downlight', tone: light.tone },
  })),
};

const floodlights: ProductFamily = {
  categories: ['Luminaires', 'Floodlights'],
  description: 'Die-cast outdoor floodlight with a swivel bracket and a 1 m connecting lead.',
  variants: combineOptions({
    watts: [50, 30, 20, 100, 10, 150, 200],
    light: [NEUTRAL_WHITE, WARM_WHITE, DAYLIGHT],
    beam: ['Symmetric', 'Asymmetric'],
  }).map(({ watts, light, beam }) => ({
    name: `LED floodlight ${watts} W, ${light.kelvin} K, ${beam.toLowerCase()}`,
    attributes: { ...createLightAttributes(watts, 115, light.kelvin), Beam: beam, 'IP rating': 'IP65' },
    listPriceEuros: 14 + watts * (beam === 'Asymmetric' ? 1.3 : 0.95),
    illustration: { kind: 'floodlight', tone: light.tone },
  })),
};

export const LIGHTING: ProductRange = {
  category: 'Lamps and luminaires',
  discountGroup: 'LIGHTING',
  manufacturers: ['Lumora', 'Hellwerk', 'Candelux', 'Nordschein', 'Photara'],
  families: [ledBulbs, ledSpots, ledTubes, ledPanels, downlights, floodlights],
};
