import { getStandardTasks } from '@data/standardTasks';
import { buildMembership, buildTaskTemplate } from '@tests/support/factories';
import { createRepositoryContext } from '@tests/support/repositoryContext';

import { createTaskTemplateRepository } from './taskTemplateRepository';

const mowing = buildTaskTemplate({ name: 'Mowing', pricePerUnit: '50' });
const copy = buildTaskTemplate({ name: 'Mowing slopes', pricePerUnit: '50', origin: 'phone', parentId: mowing.id });

async function openRepository(role) {
  const records = { taskTemplates: [mowing, copy] };
  const context = await createRepositoryContext({ records, membership: buildMembership({ role }) });
  const listTemplates = () => [...context.replica.getRecords().taskTemplates.values()];
  const findTemplate = (name) => listTemplates().find((taskTemplate) => taskTemplate.name === name);
  return { repository: createTaskTemplateRepository(context), listTemplates, findTemplate };
}

test('adopting the standard tasks twice adds each missing task once', async () => {
  const { repository, listTemplates } = await openRepository('owner');

  await Promise.all([repository.adoptStandardTasks('en'), repository.adoptStandardTasks('en')]);

  expect(listTemplates()).toHaveLength(getStandardTasks('en').length + 1);
});

test('an adopted task has no price', async () => {
  const { repository, findTemplate } = await openRepository('owner');

  await repository.adoptStandardTasks('en');

  expect(findTemplate('Baling')).toMatchObject({ pricePerUnit: '0', origin: 'office' });
});

test("a worker's copy takes the parent's unitBasis and price", async () => {
  const { repository, findTemplate } = await openRepository('worker');

  await repository.extendTaskTemplate(mowing.id, { name: 'Verges', unitBasis: 'hour', pricePerUnit: '1' });

  expect(findTemplate('Verges')).toMatchObject({
    origin: 'phone',
    parentId: mowing.id,
    unitBasis: 'ha',
    pricePerUnit: '50',
  });
});

test('a worker cannot update a template', async () => {
  const { repository } = await openRepository('worker');

  await expect(repository.updateTaskTemplate(copy, { name: 'Other' })).rejects.toMatchObject({ code: 'forbidden' });
});

test('an update leaves unitBasis unchanged', async () => {
  const { repository, findTemplate } = await openRepository('owner');

  await repository.updateTaskTemplate(mowing, { unitBasis: 'hour' });

  expect(findTemplate('Mowing').unitBasis).toBe('ha');
});

test.each([
  [true, '55'],
  [false, '50'],
])('with shouldRepriceCopies=%s the copy has price %s', async (shouldRepriceCopies, expectedPrice) => {
  const { repository, findTemplate } = await openRepository('owner');

  await repository.updateTaskTemplate(mowing, { pricePerUnit: '55' }, { shouldRepriceCopies });

  expect(findTemplate(copy.name).pricePerUnit).toBe(expectedPrice);
});
