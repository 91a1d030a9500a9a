import { test } from '@playwright/test';
import memoize from 'memoize-one';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@tests/support/browser/sharedConfig';

export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

const VIEWPORTS_BY_CLIENT = {
  phone: [
    { width: 430, height: 932 },
    { width: 320, height: 640 },
  ],
  office: [{ width: 1440, height: 900 }],
};

const STABILITY_INTERVAL_MS = 150;
// A spinner or a running timer never becomes stable.
const MAX_STABILITY_ATTEMPTS = 4;

function listVariants(client) {
  const variants = VIEWPORTS_BY_CLIENT[client].flatMap((viewport) =>
    ['light', 'dark'].map((colorScheme) => ({ viewport, colorScheme })),
  );
  return process.env.SCREENSHOT_FIRST_VARIANT_ONLY ? variants.slice(0, 1) : variants;
}

/** Repeats the screenshot until two in a row are equal, because sheets and dialogs are animated from JavaScript. */
async function saveStableScreenshot(page, filePath) {
  let previousImage = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_STABILITY_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const image = await page.screenshot({ path: filePath });
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

const getOverviewPage = memoize((browser) => browser.newPage());

async function saveOverview(browser, images, filePath) {
  const page = await getOverviewPage(browser);
  const imageTags = images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  const style = 'display: inline-flex; align-items: start; gap: 16px; padding: 16px; background: gray';
  await page.setContent(`<main style="${style}">${imageTags.join('')}</main>`);
  await page.locator('main').screenshot({ path: filePath });
}

/**
 * Saves what device shows in each colour scheme and size, and one overview with all of them side by side.
 * `height` replaces the viewports' height, to show a long screen whole.
 */
export async function captureScreen({ page, client }, routeName, stateName, { height } = {}) {
  const pathPrefix = path.join(SCREENSHOT_DIRECTORY, routeName, `${stateName}.${test.info().project.name}`);
  const initialViewport = page.viewportSize();
  // A pointer left on a control would show its hover state.
  await page.mouse.move(0, 0);

  const images = [];
  for (const { viewport, colorScheme } of listVariants(client)) {
    await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
    await page.emulateMedia({ colorScheme });
    images.push(await saveStableScreenshot(page, `${pathPrefix}.${colorScheme}.${viewport.width}.png`));
  }
  await saveOverview(page.context().browser(), images, `${pathPrefix}.png`);

  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
