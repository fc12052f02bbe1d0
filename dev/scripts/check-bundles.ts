// `npm run check:bundles`: exports the production entry for both phones, then checks that neither
// bundle holds development or test code, and that the Android download is within its budget.

import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { EXPO_OFFLINE_VARIABLES, ROOT_DIRECTORY } from './environment';
import { runCommand } from './processes';
import { runScript } from './run-script';

const MAX_ANDROID_BYTES = 9_000_000;
const OUTPUT_PATH = 'dist/bundle-check';
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, OUTPUT_PATH);
// Source maps name each module by its path from the repository root.
const ENTRY_SOURCE = '/index.ts';
const NON_PRODUCTION_SOURCE = /^\/(dev|test|node_modules\/quietlink-dev)\/|^\/src\/.*\.test\.tsx?$/;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

interface ExportMetadata {
  fileMetadata: { android: PlatformFiles; ios: PlatformFiles };
}

runScript(async () => {
  // A temporary Metro cache, so that the example address never reaches a later real export.
  const cacheDirectory = await mkdtemp(path.join(os.tmpdir(), 'quietlink-bundles-'));
  try {
    const withMaps = await exportBundles(
      '--platform android --platform ios --source-maps',
      cacheDirectory,
    );
    await checkSources(withMaps.android);
    await checkSources(withMaps.ios);
    // Without a source map, Hermes keeps its line tables in the bundle: the larger of the two forms.
    const withoutMaps = await exportBundles('--platform android', cacheDirectory);
    await checkAndroidSize(withoutMaps.android);
  } finally {
    await rm(cacheDirectory, { recursive: true });
  }
});

async function exportBundles(
  flags: string,
  cacheDirectory: string,
): Promise<ExportMetadata['fileMetadata']> {
  await runCommand({
    command: `expo export ${flags} --output-dir ${OUTPUT_PATH}`,
    cwd: ROOT_DIRECTORY,
    env: {
      ...EXPO_OFFLINE_VARIABLES,
      EXPO_PUBLIC_API_URL: 'https://api.quietlink.example',
      TMPDIR: cacheDirectory,
    },
  });
  return (await readJson<ExportMetadata>('metadata.json')).fileMetadata;
}

async function checkSources({ bundle }: PlatformFiles): Promise<void> {
  const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundle}.map does not list ${ENTRY_SOURCE}, so its paths cannot be checked`);
  }
  const nonProductionSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (nonProductionSources.length > 0) {
    throw new Error(`${bundle} contains ${nonProductionSources.join(', ')}`);
  }
  console.log(`${bundle}: ${sources.length} modules, none from dev/ or test/`);
}

async function checkAndroidSize({ bundle, assets }: PlatformFiles): Promise<void> {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  let totalBytes = 0;
  for (const filePath of filePaths) {
    totalBytes += (await stat(path.join(OUTPUT_DIRECTORY, filePath))).size;
  }
  const summary = `Android bundle and assets: ${totalBytes} bytes, limit ${MAX_ANDROID_BYTES}`;
  if (totalBytes > MAX_ANDROID_BYTES) throw new Error(summary);
  console.log(summary);
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}
