import { addAlpha, COLORS, SHADOW } from '../svg/color';
import { drawGroup, drawLine, drawPath, drawRect, drawRow, type Drawing } from '../svg/elements';
import { blendColors, blendShades } from '../svg/gradients';
import { drawHole, drawScrew } from '../svg/hardware';
import { DEPTH_X, DEPTH_Y, drawAtDepth, drawBox, drawContactShadow, drawOnSideWall } from '../svg/solids';

export const MODULE_WIDTH = 58;
export const HOUSING_COLOR = '#e9eae8';

type DinModule = {
  moduleCount: number;
  /** Markup on the protruding front, which is 136 high and has its upper left corner at the origin. */
  front: string[];
};

/** A modular device for the DIN rail with a screw terminal at both ends of every module. */
export function composeDinModule({ moduleCount, front }: DinModule): Drawing {
  const width = moduleCount * MODULE_WIDTH;
  const depth = 104 - moduleCount * 9;
  const left = 210 - (width + depth * DEPTH_X) / 2;
  const housing = drawBox([0, 86, width, 264, 5], depth, HOUSING_COLOR);
  const seam = drawLine(
    `M${MODULE_WIDTH} 349 V86 l${depth * DEPTH_X} ${depth * DEPTH_Y}`,
    addAlpha(SHADOW, 0.2),
    1,
  );
  const seams = drawRow(moduleCount - 1, [MODULE_WIDTH, 0], seam);
  const wireEntry = drawPath('M26 79 h32 l24 -13 h-32z', blendShades(COLORS.anthracite, [0.15, -0.6]));
  const terminals = drawRow(
    moduleCount,
    [MODULE_WIDTH, 0],
    wireEntry,
    drawScrew([29, 116], 15),
    drawScrew([29, 324], 15),
  );
  const rivets = drawRow(
    2,
    [0, 190],
    drawRow(2, [depth * 0.56, 0], drawHole([depth * 0.22, 36], 5, HOUSING_COLOR)),
  );
  const railNotch = drawRect([depth - 15, 84, 15, 96], addAlpha(SHADOW, 0.3));
  const frontShadow = drawRect(
    [0, 282, width, 30],
    blendColors([addAlpha(SHADOW, 0.36), addAlpha(SHADOW, 0)]),
  );
  const frontBlock = drawAtDepth(-24, [
    drawGroup('translate(0 148)', [drawBox([0, 0, width, 136, 4], 24, COLORS.white), ...front]),
  ]);
  const device = [
    housing,
    seams,
    terminals,
    drawOnSideWall([width, 86], [rivets, railNotch]),
    frontShadow,
    frontBlock,
  ];
  return {
    parts: [drawContactShadow(204, 352, width / 2 + 92), drawGroup(`translate(${left} 0)`, device)],
    focus: [left + width / 2 - 20, 212],
  };
}
