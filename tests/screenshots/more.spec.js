import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { fillInputs } from '@tests/support/browser/inputs';

import { captureScreen } from './captureScreen';

async function openMoreLink(device, label) {
  await device.openTab('more');
  await device.page.getByRole('button', { name: label, exact: true }).click();
}

test('More in sample mode', async ({ openDevice }) => {
  const device = await openDevice({ session: 'sample' });
  await device.openTab('more');

  await captureScreen(device, 'More', 'sample');
});

test('lists and settings', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  const routeNames = ['TaskTemplateList', 'MachineList', 'StaffList', 'ProductList'];

  for (const routeName of [...routeNames, 'CompanySettings', 'DetailLevel', 'Preferences', 'About']) {
    await openMoreLink(device, t(`more:links.${routeName}`));
    await captureScreen(device, routeName, 'default');
  }
});

test('lowering the level of detail', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await openMoreLink(device, t('more:links.DetailLevel'));

  await device.page.getByRole('radio', { name: t('more:detailLevel.basic.title') }).click();

  await captureScreen(device, 'DetailLevel', 'confirmation');
});

test('editing a task template', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  const { page } = device;
  await openMoreLink(device, t('more:links.TaskTemplateList'));

  await page
    .getByRole('button', { name: /^(Baling|Pressen)/ })
    .first()
    .click();
  await captureScreen(device, 'TaskTemplateDetail', 'owner');
  await page.getByRole('button', { name: t('actions.edit') }).click();
  await captureScreen(device, 'TaskTemplateEdit', 'existing');
  await page.getByRole('button', { name: t('masterData:inputs.defaultMachineIds') }).click();
  await expect(page.getByRole('checkbox').first()).toBeInViewport();
  await captureScreen(device, 'TaskTemplateEdit', 'picker');
});

test('a new business', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany({})).owner });
  const routePrefixesByTable = {
    taskTemplates: 'TaskTemplate',
    machines: 'Machine',
    staff: 'Staff',
    products: 'Product',
  };

  for (const [table, routePrefix] of Object.entries(routePrefixesByTable)) {
    await openMoreLink(device, t(`more:links.${routePrefix}List`));
    await captureScreen(device, `${routePrefix}List`, 'empty');
    await pressButton(device, t(`masterData:${table}.add`));
    await captureScreen(device, `${routePrefix}Edit`, 'new');
  }

  await pressButton(device, t('actions.save'));
  await captureScreen(device, 'ProductEdit', 'invalid');

  await device.page.getByRole('radio', { name: t('masterData:kinds.production') }).click();
  await fillInputs(device, { [t('masterData:inputs.name')]: 'Hay bales' });
  await captureScreen(device, 'ProductEdit', 'production');
});

test("a worker's master data", async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany()).worker });
  await openMoreLink(device, t('more:links.MachineList'));
  await captureScreen(device, 'MachineList', 'worker');

  await openMoreLink(device, t('more:links.TaskTemplateList'));
  await pressButton(device, /^(Baling|Pressen)/);
  await captureScreen(device, 'TaskTemplateDetail', 'worker');

  await pressButton(device, t('masterData:taskTemplates.extend'));
  await captureScreen(device, 'TaskTemplateEdit', 'copy');
});

test('More on the office client', async ({ openDevice, seedCompany, t }) => {
  const office = await openDevice({ session: (await seedCompany()).owner, client: 'office' });

  await openMoreLink(office, t('more:links.MachineList'));

  await captureScreen(office, 'More', 'office');

  await pressButton(office, t('masterData:machines.add'));
  await captureScreen(office, 'MachineEdit', 'office');
});
