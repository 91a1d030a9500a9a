import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the center of locator once the camera has stopped moving. */
async function waitForCenter(locator) {
  let center;
  await expect(async () => {
    const previousCenter = center;
    center = await getCenter(locator);
    expect(center).toEqual(previousCenter);
  }).toPass({ intervals: [500] });
  return center;
}

async function dragMouse({ mouse }, { x, y }, deltaX, deltaY) {
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: 12 });
  await mouse.up();
}

test('a mouse drag pans the map', async ({ openDevice }) => {
  const { page } = await openDevice({ session: 'sample' });
  const symbol = page.getByTestId('symbol-position');
  const start = await waitForCenter(symbol);

  await dragMouse(page, start, 100, 0);

  expect((await waitForCenter(symbol)).x).toBeGreaterThan(start.x + 60);
});

test('a double click zooms in', async ({ openDevice }) => {
  const { page } = await openDevice({ session: 'sample' });
  const symbol = page.getByTestId('symbol-position');
  const start = await waitForCenter(symbol);

  await page.mouse.dblclick(start.x - 50, start.y);

  await expect.poll(async () => (await getCenter(symbol)).x).toBeCloseTo(start.x + 50, -1);
});

test('a click on another field opens its card', async ({ openDevice }) => {
  const { page } = await openDevice({ session: 'sample' });
  await waitForCenter(page.getByTestId('symbol-position'));
  const { x, y } = await getCenter(page.getByText('Stony Furlong'));

  await page.mouse.click(x, y);

  await expect(page.getByRole('heading', { name: 'Stony Furlong' })).toBeVisible();
});

test('dragging a corner changes the area', async ({ openDevice }) => {
  const device = await openDevice({ session: 'sample' });
  await pressButton(device, 'Edit field');
  await pressButton(device, 'Edit outline');
  const corner = await waitForCenter(device.page.getByTestId('vertex-0'));
  const area = device.page.getByText(/^[\d.]+\sha$/).filter({ visible: true });
  const initialArea = await area.textContent();

  await dragMouse(device.page, corner, -20, -20);

  await expect(area).not.toHaveText(initialArea);
});
