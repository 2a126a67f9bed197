import type { IllustrationOf, MaterialColor } from '../illustration';
import { addAlpha, COLORS, HIGHLIGHT, METALS, SHADOW } from '../svg/color';
import {
  drawClipped,
  drawGroup,
  drawLine,
  drawRow,
  drawSeries,
  drawText,
  type Drawing,
} from '../svg/elements';
import { drawBore, drawCylinder, drawWire } from '../svg/solids';
import { composeCable, drawStrippedEnd } from './cables';

const HALF_TWIST_LENGTH = 28;

function drawBraid(startX: number, endX: number, radius: number, color: string): string {
  const arc = `a${radius / 3} ${radius} 0 0`;
  const outline = `M${startX} ${-radius} ${arc} 0 0 ${2 * radius} H${endX} ${arc} 1 0 ${-2 * radius}z`;
  const firstX = startX - 2 * radius;
  const strands = `M${firstX} ${-radius} q10 ${radius} 56 ${2 * radius} M${firstX} ${radius} q10 ${-radius} 56 ${-2 * radius}`;
  const weave = drawRow(
    22,
    [7, 0],
    drawLine(strands, addAlpha(SHADOW, 0.35), 2),
    drawLine(strands, addAlpha(HIGHLIGHT, 0.5), 0.7),
  );
  return drawCylinder([startX, endX, radius], color, 'metal') + drawClipped(outline, [weave]);
}

/** Starts at the origin. `halfTwistCount` is odd, so that the core of `color` ends at the bottom. */
function drawTwistedPair(color: MaterialColor, partnerColor: MaterialColor, halfTwistCount: number): string {
  const twists = drawSeries(halfTwistCount, (index) => {
    const x = index * HALF_TWIST_LENGTH - 0.5;
    const [front, back] =
      index % 2 === 0 ? [COLORS[color], COLORS[partnerColor]] : [COLORS[partnerColor], COLORS[color]];
    return (
      drawWire(`M${x} 6 c12 0 16 -12 29 -12`, back, 12) + drawWire(`M${x} -6 c12 0 16 12 29 12`, front, 12)
    );
  });
  const endX = halfTwistCount * HALF_TWIST_LENGTH;
  const upperEnd = drawGroup(`translate(${endX} -6) scale(0.55 1)`, [
    drawStrippedEnd(partnerColor, 12, 'solid'),
  ]);
  const lowerEnd = drawGroup(`translate(${endX} 6) scale(0.55 1)`, [drawStrippedEnd(color, 12, 'solid')]);
  return twists + upperEnd + lowerEnd;
}

function drawShieldedPair(color: MaterialColor, angle: number): string {
  const foil = drawCylinder([0, 66, 11, 14], METALS.steel, 'metal');
  const pair = drawGroup('translate(66 0)', [drawTwistedPair(color, 'white', 3)]);
  return drawGroup(`translate(14 ${angle * 0.8}) rotate(${angle})`, [foil, pair]);
}

export function drawDataCable({ color }: IllustrationOf<'dataCable'>): Drawing {
  const sheath = drawCylinder([-178, -26, 42], COLORS[color]);
  const braid = drawBraid(-26, 14, 36, METALS.steel) + drawBore(14, 33, METALS.steel);
  const outerPairs = drawShieldedPair('orange', -26) + drawShieldedPair('brown', 26);
  const innerPairs = drawShieldedPair('green', -9) + drawShieldedPair('blue', 9);
  return composeCable([sheath, braid, outerPairs, innerPairs]);
}

export function drawTelephoneCable(): Drawing {
  const sheath = drawCylinder([-182, -16, 37], COLORS.gray);
  const print = drawText('J-Y(St)Y', [-110, 7], 16, addAlpha(SHADOW, 0.45));
  const foil = drawCylinder([-16, 26, 30], METALS.steel, 'metal') + drawBore(26, 27, METALS.steel);
  const drainWire = drawWire('M22 0 Q110 4 190 0', METALS.copper, 5);
  const firstPair = drawGroup('translate(22 -12) rotate(-17)', [drawTwistedPair('red', 'black', 5)]);
  const secondPair = drawGroup('translate(22 12) rotate(17)', [drawTwistedPair('yellow', 'white', 5)]);
  return composeCable([sheath, print, foil, drainWire, firstPair, secondPair]);
}

export function drawCoaxialCable({ color }: IllustrationOf<'coaxialCable'>): Drawing {
  const sheath = drawCylinder([-178, -10, 42], COLORS[color]);
  const braid = drawBraid(-10, 56, 35, METALS.copper);
  const foil = drawCylinder([56, 92, 30], METALS.steel, 'metal');
  const dielectric = drawCylinder([92, 138, 27], COLORS.white);
  const conductor = drawCylinder([138, 204, 7], METALS.copper, 'metal');
  return composeCable([sheath, braid, foil, dielectric, conductor]);
}
