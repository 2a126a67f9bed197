import { COLOR_LABELS, formatColor } from '../../colors';
import { combineOptions } from '../../combine-options';
import type { ProductFamily, ProductVariant } from '../../product-family';

type Insert = { label: string; ratedCurrent: string; euros: number };

/** Returns each flush-mounted insert in every color and finish of the switch range. */
function createInsertVariants(kind: 'socketOutlet' | 'lightSwitch', inserts: Insert[]): ProductVariant[] {
  return combineOptions({
    insert: inserts,
    color: ['white', 'anthracite', 'black', 'gray', 'red', 'green', 'orange'],
    finish: [
      { label: 'Gloss', priceFactor: 1 },
      { label: 'Matt', priceFactor: 1.2 },
      { label: 'Antibacterial', priceFactor: 1.7 },
    ],
  }).map(({ insert, color, finish }) => ({
    name: `${insert.label}, ${finish.label.toLowerCase()} ${formatColor(color)}`,
    attributes: {
      Colour: COLOR_LABELS[color],
      Finish: finish.label,
      'Rated current': insert.ratedCurrent,
      'Rated voltage': '250 V',
      Mounting: 'Flush',
    },
    listPriceEuros: insert.euros * finish.priceFactor * (color === 'white' ? 1 : 1.6),
    illustration: { kind, color },
  }));
}

const socketOutlets: ProductFamily = {
  categories: ['Switches and sockets', 'Socket outlets'],
  description: 'Schuko socket outlet with frame, push-in terminals and claw or screw fixing.',
  hasNewArticle: true,
  variants: createInsertVariants('socketOutlet', [
    { label: 'Socket outlet', ratedCurrent: '16 A', euros: 6.1 },
    { label: 'Socket outlet with shutters', ratedCurrent: '16 A', euros: 7.6 },
    { label: 'Socket outlet with label field', ratedCurrent: '16 A', euros: 10.4 },
    { label: 'Socket outlet with indicator light', ratedCurrent: '16 A', euros: 19.8 },
    { label: 'Socket outlet with USB-C charger', ratedCurrent: '16 A', euros: 58 },
    { label: 'Socket outlet with surge protection', ratedCurrent: '16 A', euros: 74 },
  ]),
};

const lightSwitches: ProductFamily = {
  categories: ['Switches and sockets', 'Light switches'],
  description: 'Rocker switch with frame, push-in terminals and claw or screw fixing.',
  variants: createInsertVariants('lightSwitch', [
    { label: 'Two-way switch', ratedCurrent: '10 A', euros: 9.4 },
    { label: 'Push-button switch', ratedCurrent: '10 A', euros: 10.2 },
    { label: 'Intermediate switch', ratedCurrent: '10 A', euros: 16.9 },
    { label: 'Double-pole switch', ratedCurrent: '16 A', euros: 18.5 },
    { label: 'Illuminated two-way switch', ratedCurrent: '10 A', euros: 17.3 },
    { label: 'Illuminated push-button switch', ratedCurrent: '10 A', euros: 18.1 },
  ]),
};

const cavityWallBoxes: ProductFamily = {
  categories: ['Boxes', 'Cavity wall boxes'],
  description: 'Device box for plasterboard walls, with clamping lugs and device screws.',
  priceUnit: 100,
  variants: combineOptions({
    depth: [47, 61, 35, 75],
    version: [
      { label: 'Standard', priceFactor: 1 },
      { label: 'Airtight', priceFactor: 2.6 },
      { label: 'Halogen-free', priceFactor: 2.1 },
      { label: 'Fire-rated', priceFactor: 16 },
    ],
  }).map(({ depth, version }) => ({
    name: `Cavity wall box, ${depth} mm deep, ${version.label.toLowerCase()}`,
    attributes: { Depth: `${depth} mm`, Version: version.label, 'Cut-out': '68 mm' },
    listPriceEuros: depth * 0.95 * version.priceFactor,
    packSize: 25,
    illustration: { kind: 'cavityWallBox' },
  })),
};

const junctionBoxes: ProductFamily = {
  categories: ['Boxes', 'Junction boxes'],
  description: 'Surface-mounted box with self-sealing cable entries, for damp rooms and outdoors.',
  variants: combineOptions({
    width: [85, 100, 75, 130, 180],
    color: ['gray', 'white', 'black'],
    ipRating: ['IP55', 'IP66'],
  }).map(({ width, color, ipRating }) => ({
    name: `Junction box ${width}×${width} mm, ${ipRating}, ${formatColor(color)}`,
    attributes: {
      Width: `${width} mm`,
      Colour: COLOR_LABELS[color],
      'IP rating': ipRating,
      Mounting: 'Surface',
    },
    listPriceEuros: (width / 75) ** 3 * (ipRating === 'IP66' ? 2.8 : 1.1),
    packSize: width <= 100 ? 10 : 1,
    illustration: { kind: 'junctionBox', color },
  })),
};

export const WIRING_ACCESSORY_FAMILIES = [socketOutlets, lightSwitches, cavityWallBoxes, junctionBoxes];
