/** Presses the first visible button whose name contains each of nameParts. */
export function pressButton({ page }, ...nameParts) {
  const locators = nameParts.map((name) => page.getByRole('button', { name }));
  return locators
    .reduce((combined, locator) => combined.and(locator))
    .first()
    .click();
}
