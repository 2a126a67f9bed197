import type { IllustrationOf, WireColor } from '../illustration';
import { COLORS, getEdgeColor, getShade, SHADOW } from '../svg/color';
import { drawEllipse, drawGroup, drawLine, drawPath, drawRow, type Drawing } from '../svg/elements';
import { blendShades, createGlow } from '../svg/gradients';
import { drawInsulation, drawStrippedEnd } from './cables';

const WIRE_WIDTH = 14;

function drawTurn(color: WireColor, radius: number, y: number): string {
  const arc = `a${radius} ${radius * 0.62} 0 0 0`;
  return drawInsulation(
    `M${200 - radius} ${y} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0z`,
    color,
    WIRE_WIDTH,
  );
}

export function drawWireCoil({ color }: IllustrationOf<'wireCoil'>): Drawing {
  const shadow = drawEllipse([204, 290, 196, 96], createGlow(SHADOW, 0.4));
  const innerLayers = drawLine(
    'M80 200 a120 78 0 0 0 240 0 a120 78 0 0 0 -240 0',
    getShade(COLORS[color], -0.65),
    52,
  );
  const innerWall = drawRow(4, [0, -12], drawInsulation('M116 233 a84 52 0 0 1 168 0', color, WIRE_WIDTH));
  const outerWall = [140, 148, 152, 152, 149].map((radius, index) =>
    drawTurn(color, radius, 250 - index * 13),
  );
  const topLayer = [88, 142, 102, 129, 116].map((radius) =>
    drawTurn(color, radius, 178 + Math.abs(radius - 114) / 4),
  );
  const strap = drawPath(
    'M134 212 C112 212 90 236 86 262 Q84 300 98 318 l18 9 Q102 306 104 272 C108 246 128 222 148 220z',
    blendShades(COLORS.white, [-0.1, 0.8, 0, -0.25]),
    getEdgeColor(COLORS.white),
  );
  const straps = strap + drawGroup('translate(400 0) scale(-1 1)', [strap]);
  const looseEnd = drawInsulation('M84 178 C84 130 140 106 200 106 Q262 106 306 78', color, WIRE_WIDTH);
  const tip = drawGroup('translate(306 78) rotate(-32)', [drawStrippedEnd(color, WIRE_WIDTH, 'solid')]);
  return {
    parts: [shadow, innerLayers, ...outerWall, innerWall, ...topLayer, straps, looseEnd, tip],
    focus: [272, 138],
  };
}
