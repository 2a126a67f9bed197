// Writes the app's icon font and its glyph map: the subset of Ionicons that ICON_NAMES lists.
import { readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { ICON_NAMES } from './icon-names';
import fullGlyphMap from './ionicons-glyph-map.json';

async function writeIconFont(): Promise<void> {
  const glyphMap = Object.fromEntries(ICON_NAMES.map((name) => [name, fullGlyphMap[name]]));
  const characters = String.fromCodePoint(...Object.values(glyphMap));
  const font = await subsetFont(readFileSync('dev/icons/Ionicons.ttf'), characters, { targetFormat: 'sfnt' });

  writeFileSync('assets/fonts/Ionicons-Subset.ttf', font);
  writeFileSync('assets/fonts/Ionicons-Subset.json', `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void writeIconFont();
