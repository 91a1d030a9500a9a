import { randomUUID } from 'node:crypto';

import { pressButton } from '@tests/support/browser/buttons';
import { expectText } from '@tests/support/browser/expectText';
import { expect, test } from '@tests/support/browser/fixtures';
import { fillInputs } from '@tests/support/browser/inputs';
import { buildCustomer, buildMembership, buildStaff } from '@tests/support/factories';

import { captureScreen } from './captureScreen';

const LONG_NAME = 'Maximiliane von Oberauer-Lindenbachhausen';

test.use({ apiEnvironment: { REGISTRATION_ENABLED: 'true' } });

function generateEmail(localPart) {
  return `${localPart}.${randomUUID().slice(0, 4)}@oberau.example`;
}

function buildTeamRecords() {
  const staff = [
    buildStaff({ name: 'Jonas Feld', costPerHour: '24', billPerHour: '38' }),
    buildStaff({ name: LONG_NAME }),
    buildStaff({ name: 'Timo Wiese' }),
  ];
  const memberships = [
    buildMembership({ displayName: 'Anke Oberau' }),
    ...staff.slice(0, 2).map(({ id, name }) => buildMembership({ role: 'worker', displayName: name, staffId: id })),
    buildMembership({ role: 'worker', displayName: 'Pia Rain' }),
  ];
  return { staff, memberships };
}

async function captureWithText(device, text, ...captureArguments) {
  await expectText(device, text);
  await captureScreen(device, ...captureArguments);
}

async function openTeam(device, t) {
  await device.openTab('more');
  await pressButton(device, t('more:links.Team'));
}

async function openSignIn(openDevice, apiServer, t) {
  const device = await openDevice({ session: 'signedOut', apiUrl: apiServer.apiUrl });
  await pressButton(device, t('auth:signIn.title'));
  return device;
}

function postInvitation(request, { apiUrl, token }, email, displayName) {
  const data = { email, displayName, role: 'worker', language: 'en' };
  return request.post(`${apiUrl}/invitations`, { data, headers: { Authorization: `Bearer ${token}` } });
}

async function expireFirstInvitation(route) {
  const response = await route.fetch();
  const json = await response.json();
  json[0].expiresAt = '2020-01-01T00:00:00Z';
  await route.fulfill({ response, json });
}

test('registration', async ({ openDevice, apiServer, t }) => {
  const email = generateEmail('anke');
  const device = await openSignIn(openDevice, apiServer, t);
  await captureWithText(device, t('auth:register.title'), 'SignIn', 'registration-enabled');

  await pressButton(device, t('auth:register.title'));
  await fillInputs(device, { [t('auth:signIn.email')]: email });
  await captureScreen(device, 'Register', 'email');

  await pressButton(device, t('auth:code.send'));
  await expect(device.page.getByText(t('auth:code.heading'))).toBeVisible();
  await fillInputs(device, { [t('auth:code.label')]: await apiServer.readMailedCode(email) });
  await captureScreen(device, 'Register', 'code');

  await pressButton(device, t('auth:continue'));
  await captureWithText(device, t('auth:register.companyHeading'), 'Register', 'company', { height: 932 });
});

test('password reset', async ({ openDevice, apiServer, t }) => {
  const device = await openSignIn(openDevice, apiServer, t);
  await pressButton(device, t('auth:reset.link'));
  await device.setAirplaneMode(true);
  await captureWithText(device, t('connection.title'), 'ResetPassword', 'offline');

  await device.setAirplaneMode(false);
  await fillInputs(device, { [t('auth:signIn.email')]: generateEmail('jonas') });
  await pressButton(device, t('auth:code.send'));
  await fillInputs(device, { [t('auth:code.label')]: 'K7QM 4XDP', [t('auth:password.new')]: 'a new password' });
  await pressButton(device, t('auth:reset.submit'));
  await captureWithText(device, t('account:errors.invalid_code'), 'ResetPassword', 'wrong-code');
});

test('joining', async ({ openDevice, apiServer, seedCompany, request, t }) => {
  const { owner } = await seedCompany({});
  const emailsByState = { 'new-user': generateEmail('timo'), 'existing-user': (await seedCompany({})).owner.email };
  const device = await openSignIn(openDevice, apiServer, t);
  await pressButton(device, t('auth:join.link'));
  await captureScreen(device, 'Join', 'code');

  for (const [stateName, email] of Object.entries(emailsByState)) {
    await postInvitation(request, owner, email, 'Timo Wiese');
    const code = await apiServer.readMailedCode(email);
    await fillInputs(device, { [t('auth:signIn.email')]: email, [t('auth:code.label')]: code });
    await pressButton(device, t('auth:continue'));
    await captureWithText(device, t('auth:join.welcomeMessage'), 'Join', stateName);
    await pressButton(device, t('actions.back'));
    await pressButton(device, t('auth:join.link'));
  }
});

test('invitations', async ({ openDevice, seedCompany, request, t }) => {
  const { owner, worker } = await seedCompany(buildTeamRecords());
  await postInvitation(request, owner, generateEmail('erntehelferin.mit.langer.adresse'), 'Lea Acker');
  await postInvitation(request, owner, generateEmail('timo'), 'Timo Wiese');
  const device = await openDevice({ session: owner });
  await device.page.route('**/invitations', expireFirstInvitation, { times: 1 });
  await openTeam(device, t);
  await captureWithText(device, 'Lea Acker', 'Team', 'default', { height: 960 });

  await pressButton(device, 'Timo Wiese');
  await captureWithText(device, t('account:invitations.resend'), 'Team', 'invitation');
  await device.page.getByText(t('actions.close'), { exact: true }).click();

  await pressButton(device, t('account:invite.title'));
  await captureScreen(device, 'Invite', 'default', { height: 1000 });
  await pressButton(device, `${t('account:staff.label')}:`);
  await captureScreen(device, 'Invite', 'staff-picker');
  await device.page.getByRole('radio', { name: 'Timo Wiese' }).click();
  await fillInputs(device, { [t('auth:signIn.email')]: worker.email });
  await pressButton(device, t('account:invite.submit'));
  await captureWithText(device, t('account:errors.already_member'), 'Invite', 'already-member');
});

test('members', async ({ openDevice, seedCompany, t }) => {
  const { owner, worker } = await seedCompany(buildTeamRecords());
  const device = await openDevice({ session: owner });
  await openTeam(device, t);
  await pressButton(device, 'Anke Oberau');
  await captureWithText(device, t('account:member.lastOwner'), 'Member', 'last-owner');

  await pressButton(device, t('actions.back'));
  await pressButton(device, 'Jonas Feld');
  await captureWithText(device, worker.email, 'Member', 'default', { height: 960 });
  await pressButton(device, t('account:member.remove'));
  await captureWithText(device, t('account:member.removeMessage'), 'Member', 'remove');
});

test('an owner who gives up the role', async ({ openDevice, seedCompany, t }) => {
  const memberships = [buildMembership({ displayName: 'Anke Oberau' }), buildMembership({ displayName: 'Pia Rain' })];
  const device = await openDevice({
    session: (await seedCompany({ memberships, customers: [buildCustomer()] })).owner,
  });
  await pressButton(device, t('map:field.add'));
  await openTeam(device, t);
  await pressButton(device, 'Anke Oberau');
  await device.page.getByRole('radio', { name: new RegExp(`^${t('roles.worker')}`) }).click();
  await captureWithText(device, t('account:member.selfDemotion'), 'Member', 'self-demotion');

  await pressButton(device, t('actions.save'));
  await captureWithText(device, t('ownerOnly'), 'Team', 'owner-only');

  await device.openTab('map');
  await captureWithText(device, t('map:field.readOnlyMessage'), 'FieldEdit', 'read-only');
});

test('password change, and the team offline', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany({})).owner });
  await device.openTab('more');
  await pressButton(device, t('more:links.ChangePassword'));
  await captureScreen(device, 'ChangePassword', 'default');

  await pressButton(device, t('actions.back'));
  await device.setAirplaneMode(true);
  await pressButton(device, t('more:links.Team'));
  await captureWithText(device, t('account:invitations.loadFailed'), 'Team', 'offline');
});

test('team in sample mode', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await openTeam(device, t);
  await captureWithText(device, t('connection.sample'), 'Team', 'sample');
});

test('team on the office client', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany(buildTeamRecords())).owner, client: 'office' });
  await openTeam(device, t);
  await captureWithText(device, t('account:invitations.empty'), 'Team', 'office');
});
