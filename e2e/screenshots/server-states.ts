import { captureScene } from '../support/capture-scene';
import { test } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/page-steps';

const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: 'injected', field: null } };

/** The screens that read from the server. All others read the local copy. */
const SERVER_SCREENS = [
  { name: 'activity', path: '/activity', endpoint: '/audit' },
  { name: 'audit', path: '/patients/:patientId/audit', endpoint: '/audit' },
  { name: 'team', path: '/settings/team', endpoint: '/team' },
  { name: 'settings-link', path: '/settings/link', endpoint: '/link-requests' },
  { name: 'settings-stay-informed', path: '/forms/stay-informed', endpoint: '/registration' },
];

for (const { name, path, endpoint } of SERVER_SCREENS) {
  test(`${name}: loading, server error and offline`, async ({ stack, sampleSite, openPhone }) => {
    const endpointPattern = `${stack.apiUrl}${endpoint}*`;
    const page = await openPhone(sampleSite.members.admin, { path: 'about:blank' });
    await page.route(endpointPattern, () => undefined);
    await page.goto(path.replace(':patientId', sampleSite.getPatientId('S-014')));
    await page.getByRole('heading').first().waitFor();
    await captureScene(page, `${name}-loading`);

    await page.route(endpointPattern, (route) => route.fulfill(SERVER_ERROR));
    await page.reload();
    await getVisibleText(page, 'Could not load this').waitFor();
    await captureScene(page, `${name}-server-error`);

    await page.unroute(endpointPattern);
    await page.context().setOffline(true);
    await tapButton(page, 'Try again');
    await getVisibleText(page, 'You are offline').waitFor();
    await captureScene(page, `${name}-offline`);
  });
}

test('a form that the server fails to save', async ({ stack, sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.admin, { path: '/forms/study' });
  await page.route(`${stack.apiUrl}/studies`, (route) => route.fulfill(SERVER_ERROR));
  await page.getByRole('textbox').first().fill('BMT-2702');
  await tapButton(page, 'Save study');
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'settings-study-form-server-error');
});
