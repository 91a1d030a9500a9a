import { setTimeout } from 'node:timers/promises';

import { DOUBLE_TAP_INTERVAL_MS } from '@hooks/useDoubleTapGuard';

import { pressText } from './userEvents';

/** Presses a button and its replacement while Date.now is frozen, so they are a double tap on a slow machine too. */
export async function doubleTapText(firstText, secondText) {
  const nowMs = Date.now();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  try {
    await pressText(firstText);
    await pressText(secondText);
  } finally {
    nowSpy.mockRestore();
  }
}

/** Resolves once the next press no longer counts as the second of a double tap. */
export function waitForDoubleTapInterval() {
  return setTimeout(DOUBLE_TAP_INTERVAL_MS + 1);
}
