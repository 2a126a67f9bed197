import { COLOR_LABELS, formatColor } from '../../colors';
import { combineOptions } from '../../combine-options';
import type { ProductFamily } from '../../product-family';

const corrugatedConduits: ProductFamily = {
  categories: ['Cable management', 'Corrugated conduit'],
  description: 'Flame-retardant flexible conduit for use under plaster, in cavity walls and in screed.',
  unit: 'm',
  priceUnit: 100,
  variants: combineOptions({
    diameter: [20, 25, 16, 32, 40, 50],
    strength: [320, 750],
    color: ['gray', 'black', 'blue'],
    packSize: [50, 100, 25],
  }).map(({ diameter, strength, color, packSize }) => ({
    name: `Corrugated conduit M${diameter}, ${strength} N, ${formatColor(color)}, ${packSize} m`,
    attributes: {
      Size: `M${diameter}`,
      'Compressive strength': `${strength} N`,
      Colour: COLOR_LABELS[color],
    },
    listPriceEuros: diameter ** 1.5 * (0.2 + strength / 1400) + 200 / packSize,
    packSize,
    illustration: { kind: 'corrugatedConduit', color },
  })),
};

const trunking: ProductFamily = {
  categories: ['Cable management', 'Trunking'],
  description: 'Rigid PVC trunking with a perforated base and a snap-on lid, in lengths of 2 m.',
  unit: 'm',
  variants: combineOptions({
    height: [40, 30, 15, 60, 20],
    width: [60, 40, 30, 90, 110, 150],
    color: ['white', 'gray', 'brown', 'black'],
  })
    .filter(({ height, width }) => width >= height && width <= height * 3)
    .map(({ height, width, color }) => ({
      name: `Trunking ${height}×${width} mm, ${formatColor(color)}, 2 m`,
      attributes: {
        Height: `${height} mm`,
        Width: `${width} mm`,
        Colour: COLOR_LABELS[color],
        Material: 'PVC',
      },
      listPriceEuros: 0.9 + height * width * 0.0017,
      packSize: 2,
      illustration: { kind: 'trunking', color },
    })),
};

const cableTies: ProductFamily = {
  categories: ['Cable management', 'Cable ties'],
  description: 'Self-locking polyamide tie for temperatures from −40 to +85 °C.',
  priceUnit: 100,
  variants: combineOptions({
    length: [200, 300, 140, 100, 370, 450],
    width: [4.8, 3.6, 2.5, 7.6],
    color: ['black', 'white', 'red', 'blue', 'yellow', 'green'],
  }).map(({ length, width, color }) => ({
    name: `Cable tie ${length}×${width} mm, ${formatColor(color)}`,
    attributes: {
      Length: `${length} mm`,
      Width: `${width} mm`,
      Colour: COLOR_LABELS[color],
      Material: 'Polyamide',
    },
    listPriceEuros: 0.5 + length * width * 0.0046,
    packSize: 100,
    illustration: { kind: 'cableTie', color },
  })),
};

const cableGlands: ProductFamily = {
  categories: ['Cable management', 'Cable glands'],
  description: 'Polyamide gland with a metric thread, sealing ring and strain relief.',
  priceUnit: 100,
  variants: combineOptions({
    diameter: [20, 25, 16, 32, 12, 40, 50, 63],
    color: ['gray', 'black', 'blue'],
    thread: [
      { label: 'Short', priceFactor: 1 },
      { label: 'Long', priceFactor: 1.3 },
    ],
  }).map(({ diameter, color, thread }) => ({
    name: `Cable gland M${diameter}, ${thread.label.toLowerCase()} thread, ${formatColor(color)}`,
    attributes: {
      Size: `M${diameter}`,
      Thread: thread.label,
      Colour: COLOR_LABELS[color],
      'IP rating': 'IP68',
    },
    listPriceEuros: (18 + diameter ** 2 * 0.11) * thread.priceFactor,
    packSize: diameter <= 25 ? 50 : 10,
    illustration: { kind: 'cableGland', color },
  })),
};

export const CABLE_MANAGEMENT_FAMILIES = [corrugatedConduits, trunking, cableTies, cableGlands];
