// Runs with `npm run test:bundles`. The export takes too long to be part of `npm test`.
import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import iconGlyphMap from '@/assets/fonts/Ionicons-Subset.json';

import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 6_000_000;
const APP_SOURCE_PATTERN = /^\/(app|components|design-system|lib)\//;

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ferrule-export-'));

function readExportedJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function getBundlePath(platform: Platform) {
  const metadata: ExportMetadata = readExportedJson('metadata.json');
  return metadata.fileMetadata[platform].bundle;
}

function readSourceMap(platform: Platform): { sources: string[]; sourcesContent: string[] } {
  return readExportedJson(`${getBundlePath(platform)}.map`);
}

before(() => {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo([
    'export',
    ...platformOptions,
    '--clear',
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
  ]);
});

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

for (const platform of PLATFORMS) {
  void test(`the ${platform} bundle has no file from dev/, tests/ or server/`, () => {
    const { sources } = readSourceMap(platform);

    const unexpectedSources = sources.filter((source) => /^\/(dev|tests|server)\//.test(source));

    assert.ok(sources.includes('/index.tsx'), 'Source paths are not relative to the project');
    assert.deepEqual(unexpectedSources, []);
  });

  void test(`the ${platform} bundle names every icon of the icon font`, () => {
    const { sources, sourcesContent } = readSourceMap(platform);
    const appCode = sourcesContent
      .filter((_content, index) => APP_SOURCE_PATTERN.test(sources[index] ?? ''))
      .join('\n');

    const unusedIconNames = Object.keys(iconGlyphMap).filter(
      (name) => !new RegExp(`['"]${name}['"]`).test(appCode),
    );

    assert.deepEqual(unusedIconNames, []);
  });

  void test(`the ${platform} bundle is under 6 MB`, (context) => {
    const { size } = statSync(path.join(outputDirectory, getBundlePath(platform)));

    context.diagnostic(`byteCount=${size}`);
    assert.ok(size < MAX_BUNDLE_BYTES, `Bundle is too large: byteCount=${size}`);
  });
}

void test('the export holds only the fonts in use', () => {
  const assets: Record<string, { name: string; type: string }> = readExportedJson('assetmap.json');
  const appFonts = readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts')).filter((name) =>
    name.endsWith('.ttf'),
  );

  const exportedFonts = Object.values(assets)
    .filter((asset) => asset.type === 'ttf')
    .map((asset) => `${asset.name}.ttf`);

  assert.deepEqual(exportedFonts.sort(), appFonts.sort());
});
