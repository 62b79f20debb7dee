import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { USERS } from '../../../../../dev/in-memory-server/fixed-site';
import { createInMemoryServer } from '../../../../../dev/in-memory-server/in-memory-server';
import { rejectAsUnreachable } from '../../../../../dev/stand-ins/scripted-api';
import { TEST_PASSWORD, TEST_RECOVERY_CODE } from '../../../../../dev/test-logins';
import { renderApp } from '../../../../../dev/testing/render-app';

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => void fireEvent.press(element));
}

async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function signIn(email: string, password = TEST_PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressText('Sign in');
}

async function fillPatientForm() {
  await pressText('Add patient');
  await fillField('Subject ID', 'S-001');
  await fillField('Initials', 'JD');
}

/** Leaves the app at sign-in, with one unsent patient of the coordinator's. */
async function queuePatientAndExpireSession() {
  const server = createInMemoryServer();
  await renderApp({ server });
  await fillPatientForm();
  server.expireSessions();
  await pressText('Save patient');
  await screen.findByText(/Your session has expired/);
  return server;
}

test('signing in opens Patients', async () => {
  await renderApp({ role: null });

  await signIn(USERS.coordinator.email);

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
});

test('a wrong password is reported', async () => {
  await renderApp({ role: null });

  await signIn(USERS.coordinator.email, 'wrong-password');

  expect(await screen.findByText('The e-mail or password is not correct.')).toBeOnTheScreen();
});

test('an edit queued when the session expired is sent after its author signs in', async () => {
  const server = await queuePatientAndExpireSession();

  await signIn(USERS.coordinator.email);

  await waitFor(() =>
    expect([...server.tables.patients.values()]).toMatchObject([{ createdBy: USERS.coordinator.id }]),
  );
});

test('another user sees only the count of queued edits, and does not send them', async () => {
  const server = await queuePatientAndExpireSession();
  expect(await screen.findByText(/^1 unsent change on this phone/)).toBeOnTheScreen();

  await signIn(USERS.investigator.email);

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
  expect(server.tables.patients.size).toBe(0);
});

test('signing out warns of unsent edits', async () => {
  await renderApp();
  await fillPatientForm();
  globalThis.fetch = rejectAsUnreachable;
  await pressText('Save patient');

  await pressText('Settings');
  await pressText('Sign out');

  expect(await screen.findByText(/^1 unsent change will stay on this phone/)).toBeOnTheScreen();
});

test('the recovery code unlocks identifiers', async () => {
  await renderApp({ isUnlocked: false });
  await pressText('Settings');
  await pressText('Patient identifiers');
  await pressText('Unlock with a code');

  await fillField('Pairing or recovery code', TEST_RECOVERY_CODE);
  await pressText('Unlock');

  expect(await screen.findByText('Unlocked on this phone')).toBeOnTheScreen();
});

test('a monitor’s Settings has no team, link or identifier row', async () => {
  await renderApp({ role: 'monitor' });

  await pressText('Settings');

  expect(await screen.findByText('Studies')).toBeOnTheScreen();
  expect(screen.queryByText(/Team|Link to record system|Patient identifiers/)).toBeNull();
});
