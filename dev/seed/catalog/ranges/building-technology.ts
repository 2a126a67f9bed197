import { COLOR_LABELS, formatColor } from '../colors';
import { combineOptions } from '../combine-options';
import type { ProductFamily, ProductRange } from '../product-family';

const motionDetectors: ProductFamily = {
  categories: ['Sensors and alarms', 'Motion detectors'],
  description: 'Passive infrared detector with an adjustable twilight threshold and run-on time.',
  variants: combineOptions({
    angle: [180, 240, 360, 130],
    color: ['white', 'anthracite', 'black'],
    range: [12, 20, 8],
    output: [
      { label: '230 V', euros: 8 },
      { label: 'KNX', euros: 115 },
    ],
  }).map(({ angle, color, range, output }) => ({
    name: `Motion detector ${angle}°, ${range} m, ${output.label}, ${formatColor(color)}`,
    attributes: {
      'Detection angle': `${angle}°`,
      Range: `${range} m`,
      Output: output.label,
      Colour: COLOR_LABELS[color],
      'IP rating': 'IP54',
    },
    listPriceEuros: output.euros + angle * 0.12 + range * 2.4,
    illustration: { kind: 'motionDetector', color },
  })),
};

const smokeAlarms: ProductFamily = {
  categories: ['Sensors and alarms', 'Smoke alarms'],
  description: 'Ceiling alarm for homes, with an 85 dB sounder and a large test and hush button.',
  variants: combineOptions({
    sensor: [
      { label: 'Smoke', euros: 17 },
      { label: 'Smoke and heat', euros: 31 },
    ],
    supply: [
      { label: '10-year battery', euros: 9 },
      { label: '230 V', euros: 22 },
      { label: '9 V battery', euros: 0 },
    ],
    link: [
      { label: 'Stand-alone', euros: 0 },
      { label: 'Radio-linked', euros: 46 },
      { label: 'Wire-linked', euros: 8 },
    ],
  }).map(({ sensor, supply, link }) => ({
    name: `${sensor.label} alarm, ${supply.label}, ${link.label.toLowerCase()}`,
    attributes: { Sensor: sensor.label, Supply: supply.label, Networking: link.label },
    listPriceEuros: sensor.euros + supply.euros + link.euros,
    illustration: { kind: 'smokeAlarm' },
  })),
};

const roomThermostats: ProductFamily = {
  categories: ['Heating control', 'Room thermostats'],
  description: 'Thermostat with a backlit display, for radiators and underfloor heating from 5 to 30 °C.',
  hasNewArticle: true,
  variants: combineOptions({
    control: [
      { label: 'Wi-Fi', euros: 139 },
      { label: 'Programmable', euros: 92 },
      { label: 'Digital', euros: 58 },
    ],
    supply: ['230 V', '24 V'],
    mounting: ['Flush', 'Surface'],
  }).map(({ control, supply, mounting }) => ({
    name: `${control.label} room thermostat, ${supply}, ${mounting.toLowerCase()}`,
    attributes: { Version: control.label, Supply: supply, Mounting: mounting, Colour: 'White' },
    listPriceEuros: control.euros + (mounting === 'Flush' ? 12 : 0),
    illustration: { kind: 'roomThermostat' },
  })),
};

export const BUILDING_TECHNOLOGY: ProductRange = {
  category: 'Building technology',
  discountGroup: 'BUILDING',
  manufacturers: ['Domatis', 'Sensholm', 'Wachtel & Roth', 'Raumlogik'],
  families: [motionDetectors, smokeAlarms, roomThermostats],
};
