// Writes subsets of the fonts to assets/generated/, which makes the app 2 MB smaller.

import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/generated');
const ICON_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
const TEXT_WEIGHTS = ['400Regular', '500Medium', '600SemiBold'];
/** Latin with its accents, punctuation, currency and the minus sign. The system font draws the rest. */
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
  [0x2212, 0x2212],
] as const;
const SUBSET_OPTIONS = {
  targetFormat: 'sfnt' as const,
  keepFeatures: ['kern', 'calt', 'tnum'],
  noHinting: true,
  // The licence's text and address.
  preserveNameIds: [13, 14],
};

async function generateFonts(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const textCodePoints = TEXT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  for (const weight of TEXT_WEIGHTS) {
    await writeSubset(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, textCodePoints);
  }

  const literals = await listStringLiterals();
  const usedGlyphs = Object.entries(glyphMap).filter(([name]) => literals.has(name));
  await writeSubset(
    ICON_FONT,
    usedGlyphs.map(([, codePoint]) => codePoint),
  );
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'glyphMap.json'),
    JSON.stringify(Object.fromEntries(usedGlyphs)),
  );
}

async function writeSubset(fontModule: string, codePoints: number[]): Promise<void> {
  const font = await readFile(require.resolve(fontModule));
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), SUBSET_OPTIONS);
  await writeFile(path.join(OUTPUT_DIRECTORY, path.basename(fontModule)), subset);
}

/** Returns every quoted word in src/ that could be an icon's name. */
async function listStringLiterals(): Promise<Set<string>> {
  const fileNames = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const sources = await Promise.all(
    fileNames
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => readFile(path.join(SOURCE_DIRECTORY, name), 'utf8')),
  );
  return new Set(sources.flatMap((source) => source.match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []));
}

void generateFonts();
