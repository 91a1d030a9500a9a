import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { expect, test } from '@tests/support/browser/fixtures';
import { fillInputs, pickOption } from '@tests/support/browser/inputs';

const OWNER_EMAIL = 'owner@oberau.example';
const WORKER_EMAIL = 'driver@oberau.example';

test.use({ apiEnvironment: { REGISTRATION_ENABLED: 'true' } });

async function pressButtons(device, ...buttonNames) {
  for (const buttonName of buttonNames) {
    await pressButton(device, buttonName);
  }
}

async function registerCompany(owner, apiServer) {
  await pressButtons(owner, 'Sign in', 'Register a business');
  await fillInputs(owner, { Email: OWNER_EMAIL });
  await pressButton(owner, 'Send code');
  await expectText(owner, 'Check your inbox');
  await fillInputs(owner, { Code: await apiServer.readMailedCode(OWNER_EMAIL) });
  await pressButton(owner, 'Continue');
  await fillInputs(owner, {
    'Business name': 'Oberau Contracting',
    'Your name': 'Owner 1',
    'Choose a password': 'owner password',
  });
  await pressButton(owner, 'Create business');
}

async function setMowingPrice(owner, price) {
  await pressButtons(owner, 'Mowing', 'Edit');
  await fillInputs(owner, { Price: price });
  await pressButton(owner, 'Save');
  await expect(owner.page.getByRole('button', { name: 'Mowing' })).toContainText(`€${price}.00`);
  await pressButton(owner, 'Back');
}

async function addMachine(owner) {
  await pressButtons(owner, 'Machines', 'Add machine');
  await fillInputs(owner, { Name: 'Tractor 1', Type: 'Tractor', 'Your cost': '30' });
  await pressButton(owner, 'Save');
  await expect(owner.page.getByRole('button', { name: 'Tractor 1' })).toBeVisible();
  await pressButton(owner, 'Back');
}

async function addCustomerWithField(owner) {
  await owner.openTab('customers');
  await pressButton(owner, 'Add customer');
  await fillInputs(owner, { Name: 'Hof Birkenweg', Town: 'Talstadt' });
  await pressButtons(owner, 'Save', 'Hof Birkenweg', 'Add field');
  await fillInputs(owner, { Name: 'Long Meadow', Area: '10' });
  await pressButtons(owner, 'Set on the map', 'Use my position', 'Use this pin', 'Save field');
}

async function addOrder(owner) {
  await pressButton(owner, 'New order');
  await pickOption(owner, 'Task', 'Mowing');
  await pressButton(owner, 'Fields:');
  await owner.page.getByRole('checkbox', { name: 'Long Meadow' }).click();
  await pressButtons(owner, 'Done', 'Create order');
  await expectText(owner, 'No work has been recorded');
}

async function inviteWorker(owner) {
  await owner.openTab('more');
  await pressButtons(owner, 'Team and access', 'Invite someone');
  await fillInputs(owner, { Email: WORKER_EMAIL, Name: 'Driver 1' });
  await pressButton(owner, 'Send invitation');
  await expectText(owner, 'Driver · expires');
}

async function joinCompany(worker, apiServer) {
  await pressButtons(worker, 'Sign in', 'Join with an invitation');
  await fillInputs(worker, { Email: WORKER_EMAIL, Code: await apiServer.readMailedCode(WORKER_EMAIL) });
  await pressButton(worker, 'Continue');
  await fillInputs(worker, { 'Choose a password': 'driver password' });
  await pressButton(worker, 'Join the team');
}

async function setWorkerCost(owner) {
  await pressButtons(owner, 'No hourly cost yet', 'Hourly rates');
  await fillInputs(owner, { 'Your cost': '20' });
  await pressButton(owner, 'Save');
  await expectText(owner, '€20.00');
}

async function enterTwoHours(worker, resourceName) {
  await pressButtons(worker, `Enter times for ${resourceName}`, 'From:');
  await worker.confirmDateTimePicker('08:00');
  await pressButton(worker, 'To:');
  await worker.confirmDateTimePicker('10:00');
  await pressButton(worker, 'Save');
}

async function submitWork(worker) {
  await worker.openTab('record');
  await pressButtons(worker, 'New record', 'Enter by hand');
  await enterTwoHours(worker, 'Driver 1');
  await pressButton(worker, 'Add staff or machine');
  await worker.page.getByRole('radio', { name: 'Tractor 1' }).click();
  await enterTwoHours(worker, 'Tractor 1');
  await pressButton(worker, 'Submit');
}

/** The revenue is 10 ha at 50, and the cost 2 h at 20 plus 2 h at 30. The order is still open in the Customers tab. */
async function expectOrderTotals(owner) {
  await owner.openTab('customers');
  await expectText(owner, /^Accepted$/);
  await expectText(owner, /Revenue\s*€500\.00/);
  await expectText(owner, /Cost\s*€100\.00/);
  await expectText(owner, /Margin · 80\s%\s*\+€400\.00/);
}

test('a new company goes from registration to accepted, priced work', async ({ openDevice, apiServer }) => {
  test.slow();
  const owner = await openDevice({ session: 'signedOut', apiUrl: apiServer.apiUrl });
  const worker = await openDevice({ session: 'signedOut', apiUrl: apiServer.apiUrl });

  await test.step('the owner registers and gets an empty workspace', async () => {
    await registerCompany(owner, apiServer);
    await expectText(owner, 'Add your first customer');
  });

  await test.step('the owner adds tasks, a price, a machine, a customer, a field and an order', async () => {
    await owner.openTab('more');
    await pressButtons(owner, 'Tasks', 'Add the standard tasks');
    await setMowingPrice(owner, '50');
    await addMachine(owner);
    await addCustomerWithField(owner);
    await addOrder(owner);
  });

  await test.step('the invited worker joins and submits work', async () => {
    await inviteWorker(owner);
    await joinCompany(worker, apiServer);
    await setWorkerCost(owner);
    await submitWork(worker);
  });

  await test.step('the owner accepts it and sees revenue, cost and margin', async () => {
    await owner.openTab('orders');
    await pressButtons(owner, '1 entry to review', 'Hof Birkenweg', /^Accept$/);
    await expectOrderTotals(owner);
  });

  await test.step('the totals stay after the price is raised', async () => {
    await owner.openTab('more');
    await pressButtons(owner, 'Back', 'Back', 'Tasks');
    await setMowingPrice(owner, '55');
    await expectOrderTotals(owner);
  });
});
