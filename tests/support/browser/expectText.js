import { expect } from '@playwright/test';

export function expectText({ page }, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
