import { expect, test } from '@playwright/test';
import memoize from 'memoize-one';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@tests/support/browser/sharedConfig';

export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

const LARGE_PHONE = { width: 430, height: 932 };
const MEDIUM_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const DESKTOP = { width: 1440, height: 900 };

const VARIANTS_BY_CLIENT = {
  phone: [
    { name: 'light.430', viewport: LARGE_PHONE, colorScheme: 'light' },
    { name: 'dark.430', viewport: LARGE_PHONE, colorScheme: 'dark' },
    { name: 'light.320', viewport: SMALL_PHONE, colorScheme: 'light' },
    { name: 'dark.320', viewport: SMALL_PHONE, colorScheme: 'dark' },
    { name: 'large-text.390', viewport: MEDIUM_PHONE, colorScheme: 'light', fontScale: 2 },
  ],
  office: [
    { name: 'light.1440', viewport: DESKTOP, colorScheme: 'light' },
    { name: 'dark.1440', viewport: DESKTOP, colorScheme: 'dark' },
  ],
};

export const MEDIUM_PHONE_VARIANT = { name: 'light.390', viewport: MEDIUM_PHONE, colorScheme: 'light' };

const STATE_NAME_PATTERN = /^[a-z]+(-[a-z]+)*$/;

const STABILITY_INTERVAL_MS = 150;
// A spinner or a running timer never becomes stable.
const MAX_STABILITY_ATTEMPTS = 4;

function listVariants(client, extraVariants) {
  const variants = [...VARIANTS_BY_CLIENT[client], ...extraVariants];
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
 * Saves what device shows in each colour scheme, size and text size, and one overview with all of them side by side.
 * `height` replaces the viewports' height, to show a long screen whole.
 */
export async function captureScreen(device, routeName, stateName, { height, extraVariants = [] } = {}) {
  expect(stateName, 'stateName must be kebab-case').toMatch(STATE_NAME_PATTERN);
  const { page, client } = device;
  const pathPrefix = path.join(SCREENSHOT_DIRECTORY, routeName, `${stateName}.${test.info().project.name}`);
  const initialViewport = page.viewportSize();
  // A pointer left on a control would show its hover state.
  await page.mouse.move(0, 0);

  const images = [];
  for (const { name, viewport, colorScheme, fontScale = 1 } of listVariants(client, extraVariants)) {
    await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
    await page.emulateMedia({ colorScheme });
    await device.setFontScale(fontScale);
    images.push(await saveStableScreenshot(page, `${pathPrefix}.${name}.png`));
  }
  await saveOverview(page.context().browser(), images, `${pathPrefix}.png`);

  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
  await device.setFontScale(1);
}
