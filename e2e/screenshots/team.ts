import { captureScene } from '../support/capture-scene';
import { test } from '../support/fixtures';
import { getVisibleText, tapButton, tapSheetButton } from '../support/page-steps';

const LONG_EMAIL = 'clinical.research.coordinator@transplant-unit.example.org';

test('team', async ({ openPhone, site }) => {
  await site.addMember('coordinator', { displayName: 'Study Nurse' });
  const monitor = await site.addMember('monitor', {
    displayName: 'Sponsor’s Regional Clinical Research Associate',
  });
  await site.admin.api.patch('/team/members/{userId}', {
    path: { userId: monitor.id },
    body: { isActive: false },
  });
  await site.admin.api.post('/team/invite', { body: { email: LONG_EMAIL, role: 'investigator' } });
  const page = await openPhone(site.admin, { path: '/settings/team' });
  await getVisibleText(page, 'Study Nurse').waitFor();
  await captureScene(page, 'team-list');

  await tapButton(page, /^Study Nurse/);
  await tapSheetButton(page, 'Change role');
  await captureScene(page, 'team-role');
  await tapSheetButton(page, 'Cancel');

  await tapButton(page, /^Study Nurse/);
  await tapSheetButton(page, 'Deactivate');
  await captureScene(page, 'team-deactivate');
  await tapSheetButton(page, 'Cancel');

  await tapButton(page, /^clinical/);
  await captureScene(page, 'team-invitation-menu');
  await tapSheetButton(page, 'Close');

  await tapButton(page, 'Invite a colleague');
  await captureScene(page, 'team-invitation');
});

test('team without permission', async ({ openPhone, coordinator }) => {
  const page = await openPhone(coordinator, { path: '/settings/team' });
  await getVisibleText(page, 'Only an admin').waitFor();
  await captureScene(page, 'team-no-permission');
});
