import { combineOptions } from '../combine-options';
import type { ProductFamily, ProductRange } from '../product-family';

const BATTERY_KITS = [
  { label: '2×4 Ah', euros: 175 },
  { label: 'body only', euros: 0 },
  { label: '2×5 Ah', euros: 215 },
  { label: '2×2 Ah', euros: 110 },
  { label: '2×8 Ah', euros: 340 },
];

const cordlessDrills: ProductFamily = {
  categories: ['Power tools', 'Cordless drills'],
  description: 'Brushless two-speed drill driver with a 13 mm metal chuck, in a stacking case.',
  hasNewArticle: true,
  variants: combineOptions({ torque: [60, 90, 45, 130], kit: BATTERY_KITS }).map(({ torque, kit }) => ({
    name: `Cordless drill 18 V, ${torque} Nm, ${kit.label}`,
    attributes: { 'Battery voltage': '18 V', Torque: `${torque} Nm`, Batteries: kit.label },
    listPriceEuros: 55 + torque * 1.7 + kit.euros,
    illustration: { kind: 'cordlessDrill', color: torque < 90 ? 'teal' : 'red' },
  })),
};

const rotaryHammers: ProductFamily = {
  categories: ['Power tools', 'Rotary hammers'],
  description: 'Cordless hammer for drilling and light chiselling in concrete, with vibration damping.',
  variants: combineOptions({ energy: [2.6, 1.7, 3.2, 4.5], kit: BATTERY_KITS }).map(({ energy, kit }) => ({
    name: `Rotary hammer SDS-plus 18 V, ${energy} J, ${kit.label}`,
    attributes: { 'Battery voltage': '18 V', 'Impact energy': `${energy} J`, Batteries: kit.label },
    listPriceEuros: 60 + energy * 105 + kit.euros,
    illustration: { kind: 'rotaryHammer', color: energy < 3 ? 'blue' : 'red' },
  })),
};

const angleGrinders: ProductFamily = {
  categories: ['Power tools', 'Angle grinders'],
  description: 'Cordless grinder with a disc brake, kickback stop and a guard that adjusts without tools.',
  variants: combineOptions({ diameter: [125, 115, 150, 180], kit: BATTERY_KITS }).map(
    ({ diameter, kit }) => ({
      name: `Angle grinder 18 V, ${diameter} mm, ${kit.label}`,
      attributes: { 'Battery voltage': '18 V', 'Disc diameter': `${diameter} mm`, Batteries: kit.label },
      listPriceEuros: diameter * 1.55 + kit.euros,
      illustration: { kind: 'angleGrinder', color: diameter < 150 ? 'teal' : 'yellow' },
    }),
  ),
};

const screwdrivers: ProductFamily = {
  categories: ['Hand tools', 'Screwdrivers'],
  description: 'Insulated screwdriver with a slim blade, for live working up to 1,000 V.',
  variants: combineOptions({
    tip: ['PZ2', 'PH2', 'SL 3.5', 'PZ1', 'PH1', 'SL 2.5', 'SL 5.5', 'T20', 'T15', 'T25', 'T10'],
    length: [100, 80, 125, 175],
  }).map(({ tip, length }) => ({
    name: `VDE screwdriver ${tip}, ${length} mm`,
    attributes: { Tip: tip, Length: `${length} mm`, 'Rated voltage': '1000 V' },
    listPriceEuros: 5.2 + length * 0.035,
    illustration: { kind: 'screwdriver' },
  })),
};

const pliers: ProductFamily = {
  categories: ['Hand tools', 'Pliers'],
  description: 'Forged pliers with hardened cutting edges, insulated for live working up to 1,000 V.',
  variants: combineOptions({
    style: [
      { label: 'Combination', euros: 12 },
      { label: 'High-leverage', euros: 18 },
      { label: 'Installation', euros: 36 },
      { label: 'Long-nose', euros: 15 },
    ],
    length: [180, 200, 160],
  }).map(({ style, length }) => ({
    name: `VDE ${style.label.toLowerCase()} pliers, ${length} mm`,
    attributes: { Version: style.label, Length: `${length} mm`, 'Rated voltage': '1000 V' },
    listPriceEuros: style.euros + length * 0.11,
    illustration: { kind: 'pliers' },
  })),
};

const multimeters: ProductFamily = {
  categories: ['Test equipment', 'Multimeters'],
  description: 'True RMS meter for voltage, current, resistance and continuity, with test leads.',
  hasNewArticle: true,
  variants: combineOptions({
    safety: [
      { category: 'CAT III 600 V', color: 'yellow', euros: 70 },
      { category: 'CAT III 1000 V', color: 'orange', euros: 135 },
      { category: 'CAT IV 600 V', color: 'red', euros: 190 },
    ],
    displayCount: [6000, 4000, 20_000, 50_000],
  }).map(({ safety, displayCount }) => ({
    name: `Digital multimeter ${safety.category}, ${displayCount} counts`,
    attributes: { 'Measurement category': safety.category, Resolution: `${displayCount} counts` },
    listPriceEuros: safety.euros + displayCount * 0.007,
    illustration: { kind: 'multimeter', color: safety.color },
  })),
};

export const TOOLS: ProductRange = {
  category: 'Tools',
  discountGroup: 'TOOLS',
  manufacturers: ['Kraftholm', 'Torvex', 'Stahlgriff', 'Bohrwald'],
  families: [cordlessDrills, rotaryHammers, angleGrinders, screwdrivers, pliers, multimeters],
};
