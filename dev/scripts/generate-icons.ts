// `npm run generate:icons`: renders the logo into the image files that app.json names.

import path from 'node:path';

import { chromium } from '@playwright/test';

import playwrightConfig from '../../playwright.config';
import { createPlatePath } from '../../src/components/chainGeometry';
import { colors } from '../../src/theme';

import { ROOT_DIRECTORY } from './environment';
import { runScript } from './run-script';

const PLATE_ASPECT_RATIO = 2.2;

interface IconImage {
  name: string;
  sizePx: number;
  /** The plate's length as a percentage of the image. */
  platePercent: number;
  color: string;
  hasBackground?: boolean;
}

const IMAGES: IconImage[] = [
  { name: 'icon', sizePx: 1024, platePercent: 70, color: colors.brand, hasBackground: true },
  // Android masks an adaptive icon to its central 61%.
  { name: 'adaptive-icon', sizePx: 1024, platePercent: 48, color: colors.brand },
  { name: 'monochrome-icon', sizePx: 1024, platePercent: 48, color: colors.white },
  { name: 'notification-icon', sizePx: 96, platePercent: 98, color: colors.white },
  { name: 'splash-icon', sizePx: 1024, platePercent: 90, color: colors.brand },
];

runScript(async () => {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.sizePx, height: image.sizePx } });
    await page.setContent(`<body style="margin: 0">${createSvg(image)}</body>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets', `${image.name}.png`),
      omitBackground: !image.hasBackground,
    });
  }
  await browser.close();
});

function createSvg({ platePercent, color, hasBackground }: IconImage): string {
  const height = platePercent / PLATE_ASPECT_RATIO;
  const transform = `translate(50 50) rotate(-35) translate(${-platePercent / 2} ${-height / 2})`;
  const background = hasBackground ? colors.screenBackground : 'none';
  return `<svg viewBox="0 0 100 100" style="display: block; background: ${background}">
    <path d="${createPlatePath(0, platePercent, height)}" transform="${transform}" fill="${color}" fill-rule="evenodd" />
  </svg>`;
}
