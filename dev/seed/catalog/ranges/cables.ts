import { COLOR_LABELS, formatColor } from '../colors';
import { combineOptions } from '../combine-options';
import type { ProductFamily, ProductRange, ProductVariant } from '../product-family';

type Packaging = { label: string; packSize: number; priceFactor: number };

const RING_25 = { label: '25 m ring', packSize: 25, priceFactor: 1.12 };
const RING_50 = { label: '50 m ring', packSize: 50, priceFactor: 1 };
const RING_100 = { label: '100 m ring', packSize: 100, priceFactor: 0.96 };
const DRUM_500 = { label: '500 m drum', packSize: 500, priceFactor: 0.88 };
const CUT_TO_LENGTH = { label: 'cut to length', packSize: 1, priceFactor: 1.3 };

const COPPER_KG_PER_KM_AND_MM2 = 9.6;
const LIST_EUROS_PER_COPPER_KG_PER_KM = 1.075;

/** Derives price and copper weight from the total conductor cross-section and the price of the insulation. */
function calculateCableTerms(
  totalCrossSection: number,
  insulationEuros: number,
  packaging: Packaging,
): Pick<ProductVariant, 'listPriceEuros' | 'packSize' | 'copperKgPerKm'> {
  const copperKgPerKm = Math.round(totalCrossSection * COPPER_KG_PER_KM_AND_MM2);
  const ringPriceEuros = insulationEuros + copperKgPerKm * LIST_EUROS_PER_COPPER_KG_PER_KM;
  return {
    listPriceEuros: ringPriceEuros * packaging.priceFactor,
    packSize: packaging.packSize,
    copperKgPerKm,
  };
}

const sheathedCables: ProductFamily = {
  categories: ['Installation cables', 'Sheathed cables'],
  description: 'PVC-sheathed cable for fixed wiring on, in and under plaster, in dry and damp rooms.',
  unit: 'm',
  priceUnit: 100,
  smallCatalogVariantCount: 30,
  variants: combineOptions({
    coreCount: [3, 5, 4, 7, 1],
    crossSection: [1.5, 2.5, 4, 6, 10, 16],
    packaging: [RING_50, RING_100, DRUM_500, CUT_TO_LENGTH, RING_25],
  })
    .filter(({ coreCount, crossSection }) => coreCount < 7 || crossSection <= 2.5)
    .map(({ coreCount, crossSection, packaging }) => ({
      name: `NYM-J ${coreCount}×${crossSection} mm², ${packaging.label}`,
      attributes: {
        'Cross-section': `${crossSection} mm²`,
        'Number of cores': coreCount,
        'Sheath colour': 'Grey',
        'Rated voltage': '300/500 V',
      },
      illustration: { kind: 'sheathedCable', coreCount },
      ...calculateCableTerms(coreCount * crossSection, 14, packaging),
    })),
};

const undergroundCables: ProductFamily = {
  categories: ['Installation cables', 'Underground cables'],
  description: 'UV-resistant power cable for laying in the ground, in concrete and outdoors.',
  unit: 'm',
  priceUnit: 100,
  variants: combineOptions({
    coreCount: [3, 5, 4],
    crossSection: [1.5, 2.5, 4, 6, 10, 16, 25, 35],
    packaging: [RING_50, CUT_TO_LENGTH, RING_100, DRUM_500],
  }).map(({ coreCount, crossSection, packaging }) => ({
    name: `NYY-J ${coreCount}×${crossSection} mm², ${packaging.label}`,
    attributes: {
      'Cross-section': `${crossSection} mm²`,
      'Number of cores': coreCount,
      'Sheath colour': 'Black',
      'Rated voltage': '600/1000 V',
    },
    illustration: { kind: 'undergroundCable', coreCount },
    ...calculateCableTerms(coreCount * crossSection, 48, packaging),
  })),
};

const singleCoreWires: ProductFamily = {
  categories: ['Flexible cables and wires', 'Single-core wires'],
  description: 'PVC-insulated wire for distribution boards, control cabinets and conduit.',
  unit: 'm',
  priceUnit: 100,
  variants: combineOptions({
    color: ['black', 'blue', 'greenYellow', 'brown', 'gray', 'red', 'white', 'orange', 'violet'],
    crossSection: [1.5, 2.5, 10, 6, 4, 16],
    wireType: [
      { code: 'H07V-K', conductor: 'Fine-stranded', insulationEuros: 7 },
      { code: 'H07V-U', conductor: 'Solid', insulationEuros: 4 },
      { code: 'H07V2-K', conductor: 'Fine-stranded', insulationEuros: 13 },
    ],
  }).map(({ color, crossSection, wireType }) => ({
    name: `${wireType.code} ${crossSection} mm², ${formatColor(color)}, ${RING_100.label}`,
    attributes: {
      'Cross-section': `${crossSection} mm²`,
      Colour: COLOR_LABELS[color],
      Conductor: wireType.conductor,
      'Rated voltage': '450/750 V',
    },
    illustration: { kind: 'wireCoil', color },
    ...calculateCableTerms(crossSection, wireType.insulationEuros, RING_100),
  })),
};

const flexibleCords: ProductFamily = {
  categories: ['Flexible cables and wires', 'Flexible cords'],
  description: 'Fine-stranded cord with a protective conductor, for appliances and extension leads.',
  unit: 'm',
  priceUnit: 100,
  variants: combineOptions({
    cordType: [
      { code: 'H05VV-F', color: 'white', material: 'PVC', insulationEuros: 32 },
      { code: 'H07RN-F', color: 'black', material: 'Rubber', insulationEuros: 96 },
      { code: 'H05VV-F', color: 'black', material: 'PVC', insulationEuros: 32 },
      { code: 'H07BQ-F', color: 'orange', material: 'Polyurethane', insulationEuros: 165 },
    ],
    coreCount: [3, 5, 4],
    crossSection: [1.5, 2.5, 1, 4],
    packaging: [RING_50, RING_100, CUT_TO_LENGTH, DRUM_500],
  }).map(({ cordType, coreCount, crossSection, packaging }) => ({
    name: `${cordType.code} ${coreCount}×${crossSection} mm², ${formatColor(cordType.color)}, ${packaging.label}`,
    attributes: {
      'Cross-section': `${crossSection} mm²`,
      'Number of cores': coreCount,
      'Sheath colour': COLOR_LABELS[cordType.color],
      Material: cordType.material,
    },
    illustration: { kind: 'flexibleCord', coreCount, color: cordType.color },
    ...calculateCableTerms(coreCount * crossSection, cordType.insulationEuros, packaging),
  })),
};

const controlCables: ProductFamily = {
  categories: ['Flexible cables and wires', 'Control cables'],
  description: 'Oil-resistant control cable with numbered cores, for machines and plant.',
  unit: 'm',
  priceUnit: 100,
  variants: combineOptions({
    coreCount: [7, 5, 4, 3, 12, 18, 25],
    crossSection: [0.75, 1, 1.5, 0.5, 2.5],
    cableType: [
      { code: 'YSLY-JZ', screen: 'None', insulationEurosPerCore: 9 },
      { code: 'YSLCY-JZ', screen: 'Braid', insulationEurosPerCore: 24 },
    ],
    packaging: [RING_100, CUT_TO_LENGTH, RING_50, DRUM_500],
  }).map(({ coreCount, crossSection, cableType, packaging }) => ({
    name: `${cableType.code} ${coreCount}×${crossSection} mm², ${packaging.label}`,
    attributes: {
      'Cross-section': `${crossSection} mm²`,
      'Number of cores': coreCount,
      'Sheath colour': 'Grey',
      Screen: cableType.screen,
    },
    illustration: { kind: 'controlCable', coreCount },
    ...calculateCableTerms(coreCount * crossSection, coreCount * cableType.insulationEurosPerCore, packaging),
  })),
};

const DATA_CABLE_CROSS_SECTION = 2.7;

const dataCables: ProductFamily = {
  categories: ['Data and telephone cables', 'Network cables'],
  description: 'Halogen-free installation cable with four twisted pairs, suitable for Power over Ethernet.',
  unit: 'm',
  priceUnit: 100,
  variants: combineOptions({
    grade: [
      { category: 'Cat 7', screen: 'S/FTP', bandwidth: '1000 MHz', insulationEuros: 62 },
      { category: 'Cat 6A', screen: 'U/FTP', bandwidth: '500 MHz', insulationEuros: 51 },
      { category: 'Cat 7A', screen: 'S/FTP', bandwidth: '1200 MHz', insulationEuros: 94 },
      { category: 'Cat 5e', screen: 'F/UTP', bandwidth: '100 MHz', insulationEuros: 28 },
    ],
    color: ['orange', 'blue', 'gray'],
    packaging: [RING_100, DRUM_500, RING_50, CUT_TO_LENGTH],
  }).map(({ grade, color, packaging }) => ({
    name: `Data cable ${grade.category} ${grade.screen}, ${formatColor(color)}, ${packaging.label}`,
    attributes: {
      'Cable category': grade.category,
      Screen: grade.screen,
      Bandwidth: grade.bandwidth,
      'Sheath colour': COLOR_LABELS[color],
    },
    illustration: { kind: 'dataCable', color },
    ...calculateCableTerms(DATA_CABLE_CROSS_SECTION, grade.insulationEuros, packaging),
  })),
};

const telephoneCables: ProductFamily = {
  categories: ['Data and telephone cables', 'Telephone cables'],
  description: 'Foil-screened indoor cable for telephone, door entry and signalling systems.',
  unit: 'm',
  priceUnit: 100,
  variants: combineOptions({
    pairCount: [2, 4, 6, 10, 20],
    diameter: [0.6, 0.8],
    packaging: [RING_100, RING_50, DRUM_500, CUT_TO_LENGTH],
  }).map(({ pairCount, diameter, packaging }) => ({
    name: `J-Y(St)Y ${pairCount}×2×${diameter} mm, ${packaging.label}`,
    attributes: {
      'Number of pairs': pairCount,
      'Conductor diameter': `${diameter} mm`,
      'Sheath colour': 'Grey',
      Screen: 'Foil',
    },
    illustration: { kind: 'telephoneCable' },
    ...calculateCableTerms(pairCount * 2 * Math.PI * (diameter / 2) ** 2, 8 + pairCount * 5, packaging),
  })),
};

export const CABLES: ProductRange = {
  category: 'Cables and wires',
  discountGroup: 'CABLE',
  manufacturers: ['Norkab', 'Leitwerk', 'Cuprex', 'Alpenkabel', 'Werradraht', 'Litzora'],
  families: [
    sheathedCables,
    undergroundCables,
    singleCoreWires,
    flexibleCords,
    controlCables,
    dataCables,
    telephoneCables,
  ],
};
