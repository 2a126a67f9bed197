import type { IllustrationOf } from '../illustration';
import { addAlpha, COLORS, getEdgeColor, getShade, HIGHLIGHT, METALS, SHADOW } from '../svg/color';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRow,
  drawText,
  type Drawing,
} from '../svg/elements';
import { blendShades, DIAGONAL, shadeCylinder, shadeFace, shadeSphere } from '../svg/gradients';
import { drawDisplay, drawSlot } from '../svg/hardware';
import {
  drawAtDepth,
  drawBore,
  drawBox,
  drawContactShadow,
  drawCylinder,
  drawOnDiagonal,
} from '../svg/solids';
import { composeDinModule, MODULE_WIDTH } from './din-module';

function drawToggles(poleCount: number, color: string): string {
  const opening = drawSlot([12, 68, 34, 56, 4]);
  const positionIndicator = drawRect([16, 106, 26, 14, 2], shadeFace(COLORS.red));
  const pivot = drawRect([15, 72, 28, 32, 4], shadeCylinder(color));
  const toggleLever = drawAtDepth(-13, [drawBox([10, 70, poleCount * MODULE_WIDTH - 20, 20, 4], 13, color)]);
  return drawRow(poleCount, [MODULE_WIDTH, 0], opening, positionIndicator, pivot) + toggleLever;
}

function drawRatingLabel(poleCount: number, rating: string): string {
  const stripe = drawRect([6, 12, poleCount * MODULE_WIDTH - 12, 6], COLORS.blue);
  const labelWidth = Math.min(poleCount * MODULE_WIDTH, 72);
  const fontSize = (labelWidth * 1.15) / Math.max(rating.length, 3);
  return stripe + drawText(rating, [labelWidth / 2, 50], fontSize, COLORS.black);
}

export function drawCircuitBreaker({ poleCount, rating }: IllustrationOf<'circuitBreaker'>): Drawing {
  const front = [drawRatingLabel(poleCount, rating), drawToggles(poleCount, COLORS.black)];
  return composeDinModule({ moduleCount: poleCount, front });
}

export function drawResidualCurrentDevice({
  poleCount,
  rating,
}: IllustrationOf<'residualCurrentDevice'>): Drawing {
  const testButton =
    drawBox([11, 30, 30, 26, 7], 6, COLORS.yellow) + drawText('T', [26, 49], 16, COLORS.black);
  const controls = drawGroup(`translate(${(poleCount - 1) * MODULE_WIDTH} 0)`, [
    testButton,
    drawToggles(1, COLORS.blue),
  ]);
  const typeSymbol = drawLine(
    'M12 70 h34 v26 h-34z M18 79 q5 -8 11 0 t11 0 M18 92 q4 -10 8 0 h4 q4 -10 8 0',
    COLORS.anthracite,
    1.4,
  );
  const smallPrint = drawRow(3, [0, 8], drawRect([12, 105, (poleCount - 1) * 36, 3, 1.5], COLORS.gray));
  const front = [drawRatingLabel(poleCount, rating), typeSymbol, smallPrint, controls];
  return composeDinModule({ moduleCount: poleCount, front });
}

export function drawSurgeArrester({ poleCount }: IllustrationOf<'surgeArrester'>): Drawing {
  const cartridge = drawBox([3, 5, 52, 126, 5], 12, COLORS.red);
  const statusWindow =
    drawSlot([13, 16, 32, 18, 3]) + drawDisplay([15, 18, 28, 14, 2], getShade(COLORS.green, 0.25));
  const label = drawRect([10, 44, 38, 52, 3], shadeFace(COLORS.white));
  const surgeSymbol = drawPath('M33 51 L19 73 h9 l-3 16 14 -23 h-9z', COLORS.black);
  const grip = drawRow(3, [0, 7], drawRect([12, 105, 34, 3, 1.5], addAlpha(SHADOW, 0.3)));
  const cartridges = drawRow(poleCount, [MODULE_WIDTH, 0], cartridge, statusWindow, label, surgeSymbol, grip);
  return composeDinModule({ moduleCount: poleCount, front: [drawAtDepth(-12, [cartridges])] });
}

export function drawFuseLink({ rating }: IllustrationOf<'fuseLink'>): Drawing {
  const footContact = drawCylinder([-156, -108, 36], METALS.steel, 'metal');
  const ceramicBody = drawCylinder([-108, 92, 56], '#f1ece0');
  const print =
    drawText(rating, [-26, 12], 38, COLORS.anthracite) +
    drawText('gG 400 V', [-24, 34], 15, COLORS.anthracite);
  const headContact = drawCylinder([84, 138, 59], METALS.steel, 'metal');
  const tripIndicator = drawBore(138, 27, METALS.steel) + drawCylinder([138, 144, 21], COLORS.red);
  const fuse = drawOnDiagonal([footContact, ceramicBody, print, headContact, tripIndicator]);
  return { parts: [drawContactShadow(180, 344, 145), fuse], focus: [226, 178] };
}

function drawDeviceRow(): string {
  const cutout = drawSlot([0, 0, 184, 42, 2]);
  const breaker =
    drawRect([2.5, 2, 14, 38, 1], shadeFace(COLORS.white)) + drawRect([4, 7, 11, 2], COLORS.blue);
  const breakerToggle =
    drawRect([5.5, 27, 8, 6], COLORS.red) + drawRect([4.5, 18, 10, 10, 1.5], shadeCylinder(COLORS.black));
  const breakers = drawGroup('translate(60 0)', [drawRow(8, [15, 0], breaker, breakerToggle)]);
  const residualCurrentDevice =
    drawRect([2.5, 2, 59, 38, 1], shadeFace(COLORS.white)) + drawRect([5, 7, 54, 2], COLORS.blue);
  const controls =
    drawRect([42, 18, 14, 14, 2], shadeCylinder(COLORS.blue)) +
    drawEllipse([16, 24, 5], shadeSphere(COLORS.yellow));
  const labelStrip = drawRect([0, 47, 184, 7, 1], HIGHLIGHT, addAlpha(SHADOW, 0.15));
  return cutout + breakers + residualCurrentDevice + controls + labelStrip;
}

export function drawDistributionBoard({ rowCount }: IllustrationOf<'distributionBoard'>): Drawing {
  const height = rowCount * 72 + 70;
  const scale = Math.min(1.14, 296 / height);
  const enclosure = drawBox([0, 0, 244, height, 10], 46, COLORS.white);
  const cover = drawRect([16, 22, 212, height - 44, 6], blendShades(COLORS.white, [-0.16, -0.06], DIAGONAL));
  const rows = drawGroup('translate(28 46)', [drawRow(rowCount, [0, 72], drawDeviceRow())]);
  const door = drawRect(
    [16, 22, 212, height - 44, 6],
    addAlpha(COLORS.blue, 0.07),
    getEdgeColor(COLORS.gray),
  );
  const reflection = drawPath(`M130 23 h56 L110 ${height - 23} h-56z`, addAlpha(HIGHLIGHT, 0.18));
  const handle = drawBox([217, height / 2 - 18, 8, 38, 3], 5, COLORS.anthracite);
  const board = drawGroup(`translate(200 208) scale(${scale}) translate(-142 ${-height / 2})`, [
    enclosure,
    cover,
    rows,
    door,
    reflection,
    handle,
  ]);
  return {
    parts: [drawContactShadow(200, 211 + (height * scale) / 2, 172 * scale), board],
    focus: [170, 190],
  };
}
