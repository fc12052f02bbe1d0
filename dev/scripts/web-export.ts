// Metro inlines EXPO_PUBLIC_API_URL into its cached output without keying the cache on it. The
// export is therefore always built with one placeholder, in a Metro cache that nothing else uses,
// and the real address is written into the copy that is served.

import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { hashElement } from 'folder-hash';

import { DEV_DIRECTORY, EXPO_OFFLINE_VARIABLES, ROOT_DIRECTORY } from './environment';
import { runCommand } from './processes';

const API_URL_PLACEHOLDER = 'http://api-url-placeholder.invalid';
const METRO_TEMP_DIRECTORY = path.join(os.tmpdir(), 'quietlink-e2e');
const EXPORT_PATH = 'dist/e2e-export';
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, EXPORT_PATH);
const SOURCE_HASH_FILE = path.join(EXPORT_DIRECTORY, 'source-hash.txt');
const SITE_DIRECTORY = path.join(DEV_DIRECTORY, 'dist/e2e-site');

/** Returns a directory with the dev entry's static web export, pointed at `apiUrl`. */
export async function prepareWebExport(apiUrl: string): Promise<string> {
  const sourceHash = await hashSources();
  const exportedSourceHash = await readFile(SOURCE_HASH_FILE, 'utf8').catch(() => null);
  if (sourceHash !== exportedSourceHash) {
    await exportWebApp();
    await writeFile(SOURCE_HASH_FILE, sourceHash);
  }

  await rm(SITE_DIRECTORY, { recursive: true, force: true });
  await cp(EXPORT_DIRECTORY, SITE_DIRECTORY, { recursive: true });
  const fileNames = await readdir(SITE_DIRECTORY, { recursive: true });
  for (const fileName of fileNames.filter((name) => name.endsWith('.js'))) {
    const filePath = path.join(SITE_DIRECTORY, fileName);
    const code = await readFile(filePath, 'utf8');
    await writeFile(filePath, code.replaceAll(API_URL_PLACEHOLDER, apiUrl));
  }
  return SITE_DIRECTORY;
}

async function exportWebApp(): Promise<void> {
  await mkdir(METRO_TEMP_DIRECTORY, { recursive: true });
  await runCommand({
    command: `expo export --platform web --no-minify --output-dir ${EXPORT_PATH}`,
    cwd: DEV_DIRECTORY,
    env: {
      ...EXPO_OFFLINE_VARIABLES,
      EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER,
      TMPDIR: METRO_TEMP_DIRECTORY,
    },
  });
}

/** Hashes the repository except what cannot affect the bundle. */
async function hashSources(): Promise<string> {
  const { hash } = await hashElement(ROOT_DIRECTORY, {
    folders: {
      exclude: [
        '.*',
        'node_modules',
        'dist',
        'server',
        'docs',
        'e2e',
        'test-results',
        'playwright-report',
        'screenshots',
      ],
    },
    files: { exclude: ['*.test.ts', '*.test.tsx', '*.md', '*.tsbuildinfo'] },
  });
  return hash;
}
