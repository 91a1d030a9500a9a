import { expect, test } from '@playwright/test';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, RUN_STARTED_AT_MS } from '@tests/support/browser/sharedConfig';

import { SCREENSHOT_DIRECTORY } from './captureScreen';

const ROUTE_ENTRY_PATTERN = /\b([A-Z]\w*): [A-Z]\w*Screen\b/g;

function listFilePaths(directory) {
  const entries = existsSync(directory) ? readdirSync(directory, { recursive: true, withFileTypes: true }) : [];
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

/** Reads the `Name: NameScreen` entries as text, because Node cannot import React Native. */
function listRouteNames() {
  return listFilePaths(path.join(REPOSITORY_ROOT, 'src/navigation'))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(ROUTE_ENTRY_PATTERN)])
    .map(([, routeName]) => routeName);
}

function hasScreenshotFromThisRun(routeName) {
  const filePaths = listFilePaths(path.join(SCREENSHOT_DIRECTORY, routeName));
  return filePaths.some((filePath) => statSync(filePath).mtimeMs >= RUN_STARTED_AT_MS);
}

test('every registered route has a screenshot', () => {
  const routeNames = listRouteNames();

  expect(routeNames).toContain('Welcome');
  expect(routeNames.filter((routeName) => !hasScreenshotFromThisRun(routeName))).toEqual([]);
});
