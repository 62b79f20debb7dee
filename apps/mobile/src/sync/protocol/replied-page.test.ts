import { buildCommentEdit, buildPatientEdit } from '../../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, openSecondPhone } from '../../../../../dev/testing/sync/test-phone';

describe('when the reply to a push has a page', () => {
  test('the edit is confirmed without a second request', async () => {
    const { phone, toxicity } = await createSyncedSite({ repliesWithPage: true });

    await phone.saveAndSync([buildCommentEdit(toxicity)]);

    expect(phone.network.requests).toHaveLength(1);
    expect((await phone.readChart(toxicity)).comments).toMatchObject([{ syncState: 'synced' }]);
  });

  test('the pages after it are pulled', async () => {
    const { server, phone, toxicity } = await createSyncedSite({ repliesWithPage: true, pageSize: 2 });
    const secondPhone = await openSecondPhone(server);
    await secondPhone.saveAndSync(Array.from({ length: 4 }, () => buildCommentEdit(toxicity)));

    await phone.saveAndSync([buildCommentEdit(toxicity)]);

    expect((await phone.readChart(toxicity)).comments).toHaveLength(5);
  });

  test('a full pull that was requested during the push still starts from 0', async () => {
    const { patient, ...site } = await createSyncedSite({ repliesWithPage: true });
    const phone = await site.phone.relaunch();
    phone.storage.values.set(phone.storage.findKeys(patient.patientId)[0]!, '{');
    phone.network.interceptNext('POST', async (forwardRequest) => {
      await phone.readChart(patient).catch(() => undefined);
      return forwardRequest();
    });

    await phone.saveAndSync([buildPatientEdit()]);

    expect((await phone.readChart(patient)).toxicities).toHaveLength(1);
  });
});
