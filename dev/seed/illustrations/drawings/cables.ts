import type { IllustrationOf, WireColor } from '../illustration';
import { addAlpha, COLORS, getShade, METALS, SHADOW } from '../svg/color';
import { drawGroup, drawLine, drawRow, drawText, type Drawing } from '../svg/elements';
import { drawBore, drawCap, drawContactShadow, drawCylinder, drawOnDiagonal, drawWire } from '../svg/solids';

type Conductor = 'solid' | 'stranded';
type Core = { color: WireColor; marking?: string };

const FILLER_COLOR = '#ebe6d8';

/** Core colors by core count, after HD 308 S2. Cables with more cores have numbered black cores. */
const CORE_COLORS: Record<number, WireColor[]> = {
  1: ['greenYellow'],
  2: ['brown', 'blue'],
  3: ['brown', 'greenYellow', 'blue'],
  4: ['brown', 'greenYellow', 'black', 'gray'],
  5: ['brown', 'black', 'greenYellow', 'gray', 'blue'],
};

function getNumberedCores(coreCount: number): Core[] {
  const cores = Array.from({ length: coreCount - 1 }, (_, index): Core => ({
    color: 'black',
    marking: String(index + 1),
  }));
  return cores.toSpliced(Math.floor(coreCount / 2), 0, { color: 'greenYellow' });
}

function getCores(coreCount: number): Core[] {
  return CORE_COLORS[coreCount]?.map((color) => ({ color })) ?? getNumberedCores(coreCount);
}

export function drawInsulation(path: string, color: WireColor, width: number): string {
  const insulation = drawWire(path, COLORS[color], width);
  if (color !== 'greenYellow') return insulation;
  const stripe = drawLine(path, COLORS.yellow, width * 0.42, 'butt');
  const highlight = drawLine(path, getShade(COLORS.yellow, 0.45), width * 0.14, 'butt');
  return insulation + stripe + drawGroup(`translate(0 ${-width * 0.14})`, [highlight]);
}

/** The cut face of an insulated core at the origin, and its bare conductor along the x axis. */
export function drawStrippedEnd(color: WireColor, width: number, conductor: Conductor): string {
  const radius = width * 0.29;
  const end = drawCap(0, width / 2, COLORS[color]) + drawCylinder([0, 40, radius], METALS.copper, 'metal');
  if (conductor === 'solid') return end;
  return end + drawRow(7, [4, 0], drawLine(`M0 ${radius} L15 ${-radius}`, addAlpha(SHADOW, 0.4), 0.7));
}

/** `position` runs from -1 (uppermost core) to 1 (lowermost core). */
function drawCore(
  { color, marking }: Core,
  position: number,
  coreCount: number,
  conductor: Conductor,
): string {
  const width = Math.min(46, 54 / Math.sqrt(coreCount));
  const angle = position * Math.min(40, 15 * Math.sqrt(coreCount - 1));
  const radians = (angle * Math.PI) / 180;
  const startY = position * Math.min(34 - width / 2, ((coreCount - 1) * width) / 2);
  const end = `${62 + 88 * Math.cos(radians)} ${startY + 88 * Math.sin(radians)}`;
  const root = drawGroup(`translate(0 ${startY})`, [drawCylinder([12, 18, width / 2 - 0.5], COLORS[color])]);
  const insulation = drawInsulation(`M10 ${startY} Q62 ${startY} ${end}`, color, width);
  const print = marking ? drawText(marking, [-20, width * 0.2], width * 0.6, COLORS.white) : '';
  const tip = drawGroup(`translate(${end}) rotate(${angle})`, [
    print,
    drawStrippedEnd(color, width, conductor),
  ]);
  return root + insulation + tip;
}

function drawCores(cores: Core[], conductor: Conductor): string {
  const middleIndex = (cores.length - 1) / 2;
  return cores
    .map((core, index) => ({ core, position: (index - middleIndex) / (middleIndex || 1) }))
    .toSorted((first, second) => Math.abs(second.position) - Math.abs(first.position))
    .map(({ core, position }) => drawCore(core, position, cores.length, conductor))
    .join('');
}

/** Lays the layers of a stripped cable, from its sheath to its conductors, on the diagonal. */
export function composeCable(layers: string[]): Drawing {
  const cable = drawOnDiagonal([drawGroup('translate(-12 0) scale(0.94)', layers)]);
  return { parts: [drawContactShadow(155, 354, 140), cable], focus: [266, 138] };
}

export function drawSheathedCable({ coreCount }: IllustrationOf<'sheathedCable'>): Drawing {
  const sheath = drawCylinder([-176, -12, 45], getShade(COLORS.gray, 0.15));
  const print = drawText('NYM', [-104, 9], 19, addAlpha(SHADOW, 0.42));
  const filler = drawCylinder([-12, 14, 38], FILLER_COLOR);
  return composeCable([sheath, print, filler, drawCores(getCores(coreCount), 'solid')]);
}

export function drawUndergroundCable({ coreCount }: IllustrationOf<'undergroundCable'>): Drawing {
  const sheath = drawCylinder([-172, -16, 49], COLORS.black);
  const print = drawText('NYY 0,6/1 kV', [-108, 8], 15, addAlpha(COLORS.white, 0.6));
  const filler = drawCylinder([-16, 14, 39], COLORS.gray);
  return composeCable([sheath, print, filler, drawCores(getCores(coreCount), 'solid')]);
}

export function drawFlexibleCord({ coreCount, color }: IllustrationOf<'flexibleCord'>): Drawing {
  const sheath = drawCylinder([-178, 14, 42], COLORS[color]) + drawBore(14, 35, COLORS[color]);
  return composeCable([sheath, drawCores(getCores(coreCount), 'stranded')]);
}

export function drawControlCable({ coreCount }: IllustrationOf<'controlCable'>): Drawing {
  const sheathColor = getShade(COLORS.gray, -0.2);
  const sheath = drawCylinder([-178, 14, 43], sheathColor) + drawBore(14, 36, sheathColor);
  const print = drawText('300/500 V', [-96, 8], 16, addAlpha(SHADOW, 0.55));
  return composeCable([sheath, print, drawCores(getNumberedCores(coreCount), 'stranded')]);
}
