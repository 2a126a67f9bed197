import { COLOR_LABELS, formatColor } from '../colors';
import { combineOptions } from '../combine-options';
import type { ProductFamily, ProductRange } from '../product-family';

const solarModules: ProductFamily = {
  categories: ['Photovoltaics', 'Solar modules'],
  description: 'Monocrystalline module with 108 half cells and an anodised aluminium frame.',
  variants: combineOptions({
    peakWatts: [445, 450, 440, 460, 430, 420],
    build: [
      { label: 'Glass-glass', eurosPerWatt: 0.25 },
      { label: 'Full black', eurosPerWatt: 0.24 },
      { label: 'Glass-foil', eurosPerWatt: 0.21 },
    ],
  }).map(({ peakWatts, build }) => ({
    name: `Solar module ${peakWatts} Wp, ${build.label.toLowerCase()}`,
    attributes: { 'Peak power': `${peakWatts} Wp`, Version: build.label, Size: '1762×1134 mm' },
    listPriceEuros: peakWatts * build.eurosPerWatt,
    illustration: { kind: 'solarModule' },
  })),
};

const inverters: ProductFamily = {
  categories: ['Photovoltaics', 'Inverters'],
  description: 'Transformerless three-phase inverter with a DC isolator and network monitoring.',
  variants: combineOptions({
    kilowatts: [10, 8, 6, 5, 12, 15, 20],
    inverterType: [
      { label: 'Hybrid', euros: 1150 },
      { label: 'String', euros: 560 },
    ],
    trackerCount: [2, 3],
  }).map(({ kilowatts, inverterType, trackerCount }) => ({
    name: `${inverterType.label} inverter ${kilowatts} kW, ${trackerCount} MPP trackers`,
    attributes: {
      Power: `${kilowatts} kW`,
      Version: inverterType.label,
      'MPP trackers': trackerCount,
      'IP rating': 'IP65',
    },
    listPriceEuros: inverterType.euros + kilowatts * 72 + trackerCount * 65,
    illustration: { kind: 'inverter' },
  })),
};

const wallboxes: ProductFamily = {
  categories: ['E-mobility', 'Wallboxes'],
  description: 'Type 2 charging station with DC fault current detection and load management.',
  hasNewArticle: true,
  variants: combineOptions({
    kilowatts: [11, 22],
    color: ['anthracite', 'white'],
    leadLength: [5, 7.5],
    feature: [
      { label: 'RFID', euros: 430 },
      { label: 'PV surplus charging', euros: 590 },
      { label: 'MID meter', euros: 720 },
    ],
  }).map(({ kilowatts, color, leadLength, feature }) => ({
    name: `Wallbox ${kilowatts} kW, ${feature.label}, ${leadLength} m, ${formatColor(color)}`,
    attributes: {
      Power: `${kilowatts} kW`,
      Version: feature.label,
      'Lead length': `${leadLength} m`,
      Colour: COLOR_LABELS[color],
    },
    listPriceEuros: feature.euros + kilowatts * 11 + leadLength * 22,
    illustration: { kind: 'wallbox', color },
  })),
};

export const RENEWABLE_ENERGY: ProductRange = {
  category: 'Renewable energy',
  discountGroup: 'RENEWABLE',
  manufacturers: ['Solvanta', 'Heliomark', 'Sonnfeld', 'Ladora'],
  families: [solarModules, inverters, wallboxes],
};
