import { screen, waitFor } from '@testing-library/react-native';

import { buildTaskTemplate } from '@tests/support/factories';
import { navigateTo, renderApp } from '@tests/support/renderApp';
import { pressText, typeText } from '@tests/support/userEvents';

const mowing = buildTaskTemplate();

async function renderList(session, taskTemplates) {
  const app = await renderApp({ session, records: { taskTemplates } });
  await navigateTo('TaskTemplateList');
  return app;
}

test('an owner adopts the standard tasks with one tap', async () => {
  await renderList('owner', []);

  await pressText('Add the standard tasks');

  expect(await screen.findByText('Baling')).toBeOnTheScreen();
});

test('a worker without tasks is sent to the office', async () => {
  await renderList('worker', []);

  expect(await screen.findByText('Ask your office to add tasks.')).toBeOnTheScreen();
});

test("a worker's extension is marked as phone-added", async () => {
  await renderList('worker', [mowing]);
  await pressText('Mowing');

  await pressText('Extend as a copy');
  await typeText('Name', 'Mowing slopes');
  await pressText('Save');

  expect(await screen.findByText('Phone-added')).toBeOnTheScreen();
});

test('the editor says that billed rates come on top of an hourly price', async () => {
  await renderList('owner', []);
  await pressText('Add task');

  await pressText('Hour');

  expect(screen.getByText(/each person and machine comes on top/)).toBeOnTheScreen();
});

test("changing a parent's price offers to update its copy", async () => {
  const copy = buildTaskTemplate({ name: 'Mowing slopes', origin: 'phone', parentId: mowing.id });
  const { server } = await renderList('owner', [mowing, copy]);
  await pressText('Mowing');
  await pressText('Edit');
  await typeText('Price', '55');
  await pressText('Save');

  await pressText('Update all');

  await waitFor(() => expect(Number(server.getRecord(copy.id).pricePerUnit)).toBe(55));
});
