import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { pressButton } from './controls';

/** Returns the text of the QR code in a PNG. */
export async function decodeQrCode(image: Buffer): Promise<string> {
  // By default the library downloads its WebAssembly module.
  const wasmBinary = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const [barcode] = await readBarcodes(image);
  if (!barcode) throw new Error('image contains no QR code');
  return barcode.text;
}

/** Answers the camera's permission prompt on the Join screen. */
export async function answerCameraPrompt(page: Page, answer: 'accept' | 'dismiss'): Promise<void> {
  page.once('dialog', (dialog) => dialog[answer]());
  await pressButton(page, 'Scan a QR code');
}

export async function scanQrCode(page: Page, text: string): Promise<void> {
  page.once('dialog', (dialog) => dialog.accept(text));
  await pressButton(page, 'Simulate a scan');
}
