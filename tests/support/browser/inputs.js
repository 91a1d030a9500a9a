import { pressButton } from './buttons';

/** Fills the visible text inputs. The keys of textsByLabel are their labels. */
export async function fillInputs({ page }, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }
}

export async function pickOption(device, label, optionName) {
  await pressButton(device, `${label}:`);
  await device.page.getByRole('radio', { name: optionName }).click();
}
