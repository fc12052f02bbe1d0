import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These concern a web document or a hardware keyboard, and a phone app has neither. */
const WEB_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];
const SMALL_VIEWPORT = { width: 320, height: 640 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const STABLE_DURATION_MS = 250;

/** Checks the screen's accessibility, and saves pictures of it when SCREENSHOT_DIRECTORY is set. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  await waitUntilStable(page);
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) await saveScreenshots(page, `${directory}/${name}`);
  expect.soft(await listViolations(page), `accessibility of ${name}`).toEqual([]);
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

async function saveScreenshots(page: Page, pathPrefix: string): Promise<void> {
  await page.screenshot({ path: `${pathPrefix}-390.png` });

  await page.setViewportSize(SMALL_VIEWPORT);
  await waitUntilStable(page);
  await page.screenshot({ path: `${pathPrefix}-320.png` });

  await page.setViewportSize(DEFAULT_VIEWPORT);
  await setFontScale(page, 2);
  const largeTextStyle = await page.evaluateHandle(enlargeText);
  await waitUntilStable(page);
  await page.screenshot({ path: `${pathPrefix}-large-text.png` });
  await largeTextStyle.evaluate((style) => style.remove());
  await setFontScale(page, 1);
}

/** Sets the `fontScale` that layouts read. The dev entry derives it from the root font size. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((percent) => {
    document.documentElement.style.fontSize = `${percent}%`;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale * 100);
  await waitUntilStable(page);
}

/** Approximates a system font scale of 200%, with the caps of `Text`, the header and the tab bar. */
function enlargeText(): HTMLStyleElement {
  const rules = [...document.querySelectorAll<HTMLElement>('#root *')].map((element, index) => {
    const { fontFamily, fontSize } = getComputedStyle(element);
    if (!fontFamily.includes('Inter')) return '';
    const size = parseFloat(fontSize);
    const textScale = size >= 20 ? 1.5 : 2;
    const scale = element.closest('[role=tab], [data-testid=screen-header]') ? 1.25 : textScale;
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] { font-size: ${size * scale}px !important; line-height: 1.35 !important }`;
  });
  return document.head.appendChild(
    Object.assign(document.createElement('style'), { textContent: rules.join('') }),
  );
}

/** Animations run in JavaScript, so they have ended once the document stops changing. */
function waitUntilStable(page: Page): Promise<void> {
  return page.evaluate(
    (durationMs) =>
      new Promise<void>((resolve) => {
        let timeout = setTimeout(finishWaiting, durationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timeout);
          timeout = setTimeout(finishWaiting, durationMs);
        });
        observer.observe(document.body, { subtree: true, attributes: true, childList: true });
        function finishWaiting() {
          observer.disconnect();
          resolve();
        }
      }),
    STABLE_DURATION_MS,
  );
}
