import { combineOptions } from '../combine-options';
import type { ProductFamily, ProductRange } from '../product-family';

const contactors: ProductFamily = {
  categories: ['Control cabinet', 'Contactors'],
  description: 'Three-pole power contactor for switching motors, for DIN rail or screw mounting.',
  variants: combineOptions({
    rating: [
      { current: 9, kilowatts: 4 },
      { current: 12, kilowatts: 5.5 },
      { current: 18, kilowatts: 7.5 },
      { current: 25, kilowatts: 11 },
      { current: 32, kilowatts: 15 },
      { current: 40, kilowatts: 18.5 },
      { current: 50, kilowatts: 22 },
      { current: 65, kilowatts: 30 },
    ],
    coilVoltage: ['230 V AC', '24 V DC', '24 V AC', '400 V AC', '110 V AC'],
    auxiliaryContacts: ['1 NO', '1 NC', '1 NO + 1 NC'],
  }).map(({ rating, coilVoltage, auxiliaryContacts }) => ({
    name: `Contactor ${rating.kilowatts} kW, ${coilVoltage}, ${auxiliaryContacts}`,
    attributes: {
      'Rated current': `${rating.current} A`,
      Power: `${rating.kilowatts} kW`,
      'Coil voltage': coilVoltage,
      'Auxiliary contacts': auxiliaryContacts,
    },
    listPriceEuros: (6 + rating.current * 3.4) * (coilVoltage.endsWith('DC') ? 1.3 : 1),
    illustration: { kind: 'contactor', rating: `${rating.current} A` },
  })),
};

const powerSupplies: ProductFamily = {
  categories: ['Control cabinet', 'Power supplies'],
  description: 'Short-circuit-proof switched-mode supply with an adjustable output and a DC OK contact.',
  variants: combineOptions({
    current: [5, 2.5, 10, 1.3, 20],
    voltage: [24, 12, 48],
    phaseCount: [1, 3],
  }).map(({ current, voltage, phaseCount }) => ({
    name: `DIN rail power supply ${voltage} V DC, ${current} A, ${phaseCount}-phase`,
    attributes: {
      'Output voltage': `${voltage} V DC`,
      'Output current': `${current} A`,
      'Number of phases': phaseCount,
    },
    listPriceEuros: 12 + phaseCount * 21 + voltage * current * 0.52,
    illustration: { kind: 'powerSupply', rating: `${voltage} V` },
  })),
};

const proximitySensors: ProductFamily = {
  categories: ['Field devices', 'Proximity sensors'],
  description: 'Inductive sensor in a nickel-plated brass barrel, for 10 to 30 V DC.',
  variants: combineOptions({
    barrel: [
      { diameter: 12, range: 4 },
      { diameter: 18, range: 8 },
      { diameter: 8, range: 2 },
      { diameter: 30, range: 15 },
    ],
    output: ['PNP NO', 'PNP NC', 'NPN NO', 'NPN NC'],
    leadLength: [2, 5, 10],
  }).map(({ barrel, output, leadLength }) => ({
    name: `Proximity sensor M${barrel.diameter}, ${output}, ${leadLength} m lead`,
    attributes: {
      Size: `M${barrel.diameter}`,
      'Sensing distance': `${barrel.range} mm`,
      Output: output,
      'IP rating': 'IP67',
    },
    listPriceEuros: 31 + barrel.range * 1.6 + leadLength * 1.4,
    illustration: { kind: 'proximitySensor' },
  })),
};

export const AUTOMATION: ProductRange = {
  category: 'Automation',
  discountGroup: 'AUTOMATION',
  manufacturers: ['Voltrand', 'Taktron', 'Regelhaus', 'Indumat', 'Dreiphas'],
  families: [contactors, powerSupplies, proximitySensors],
};
