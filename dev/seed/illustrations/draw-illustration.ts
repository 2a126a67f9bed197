import { drawContactor, drawPowerSupply, drawProximitySensor } from './drawings/automation';
import { drawCavityWallBox, drawJunctionBox } from './drawings/boxes';
import { drawMotionDetector, drawRoomThermostat, drawSmokeAlarm } from './drawings/building-technology';
import {
  drawCableGland,
  drawCableTie,
  drawCorrugatedConduit,
  drawTrunking,
} from './drawings/cable-management';
import {
  drawControlCable,
  drawFlexibleCord,
  drawSheathedCable,
  drawUndergroundCable,
} from './drawings/cables';
import { drawCeePlug, drawLeverConnector, drawTerminalBlock, drawWireFerrule } from './drawings/connectors';
import { drawMultimeter, drawPliers, drawScrewdriver } from './drawings/hand-tools';
import { drawLedBulb, drawLedSpot, drawLedTube } from './drawings/lamps';
import { drawDownlight, drawFloodlight, drawLedPanel } from './drawings/luminaires';
import { drawAngleGrinder, drawCordlessDrill, drawRotaryHammer } from './drawings/power-tools';
import {
  drawCircuitBreaker,
  drawDistributionBoard,
  drawFuseLink,
  drawResidualCurrentDevice,
  drawSurgeArrester,
} from './drawings/protective-devices';
import { drawInverter, drawSolarModule, drawWallbox } from './drawings/renewable-energy';
import { drawLnb, drawSatelliteDish } from './drawings/satellite';
import { drawCoaxialCable, drawDataCable, drawTelephoneCable } from './drawings/signal-cables';
import { drawWireCoil } from './drawings/wire-coil';
import { drawLightSwitch, drawSocketOutlet } from './drawings/wiring-accessories';
import type { Illustration, IllustrationOf } from './illustration';
import type { Drawing } from './svg/elements';

type IllustrationKind = Illustration['kind'];

const DRAW_FUNCTIONS: { [Kind in IllustrationKind]: (illustration: IllustrationOf<Kind>) => Drawing } = {
  sheathedCable: drawSheathedCable,
  undergroundCable: drawUndergroundCable,
  flexibleCord: drawFlexibleCord,
  wireCoil: drawWireCoil,
  controlCable: drawControlCable,
  dataCable: drawDataCable,
  telephoneCable: drawTelephoneCable,
  circuitBreaker: drawCircuitBreaker,
  residualCurrentDevice: drawResidualCurrentDevice,
  surgeArrester: drawSurgeArrester,
  fuseLink: drawFuseLink,
  distributionBoard: drawDistributionBoard,
  leverConnector: drawLeverConnector,
  terminalBlock: drawTerminalBlock,
  wireFerrule: drawWireFerrule,
  socketOutlet: drawSocketOutlet,
  lightSwitch: drawLightSwitch,
  cavityWallBox: drawCavityWallBox,
  junctionBox: drawJunctionBox,
  corrugatedConduit: drawCorrugatedConduit,
  trunking: drawTrunking,
  cableTie: drawCableTie,
  cableGland: drawCableGland,
  ceePlug: drawCeePlug,
  ledBulb: drawLedBulb,
  ledSpot: drawLedSpot,
  ledTube: drawLedTube,
  ledPanel: drawLedPanel,
  floodlight: drawFloodlight,
  downlight: drawDownlight,
  cordlessDrill: drawCordlessDrill,
  rotaryHammer: drawRotaryHammer,
  angleGrinder: drawAngleGrinder,
  screwdriver: drawScrewdriver,
  pliers: drawPliers,
  multimeter: drawMultimeter,
  motionDetector: drawMotionDetector,
  smokeAlarm: drawSmokeAlarm,
  roomThermostat: drawRoomThermostat,
  satelliteDish: drawSatelliteDish,
  lnb: drawLnb,
  coaxialCable: drawCoaxialCable,
  contactor: drawContactor,
  powerSupply: drawPowerSupply,
  proximitySensor: drawProximitySensor,
  solarModule: drawSolarModule,
  inverter: drawInverter,
  wallbox: drawWallbox,
};

export function drawIllustration<Kind extends IllustrationKind>(
  illustration: IllustrationOf<Kind> & { kind: Kind },
): Drawing {
  const kind: Kind = illustration.kind;
  return DRAW_FUNCTIONS[kind](illustration);
}
