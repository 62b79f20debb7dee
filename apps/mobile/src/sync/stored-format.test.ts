import { createInMemoryServer } from '../../../../dev/in-memory-server/in-memory-server';
import { MemoryStorage } from '../../../../dev/testing/sync/memory-storage';
import { openPhone } from '../../../../dev/testing/sync/test-phone';
// Installed apps hold this format, so it is never regenerated. A string is stored as is, another value as JSON.
import storedValues from './stored-format.fixture.json';

async function openStoredPhone() {
  const texts = Object.entries(storedValues).map(
    ([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)] as const,
  );
  const server = createInMemoryServer();
  return { server, phone: await openPhone(server, { storage: new MemoryStorage(new Map(texts)) }) };
}

describe('format version 1', () => {
  test('gives its outbox, with the journal applied', async () => {
    const { phone } = await openStoredPhone();

    expect(phone.engine.getOutboxItems()).toMatchObject([
      { table: 'scoreEntries', state: 'rejected', error: { code: 'future_date' } },
      { payload: { text: 'First' }, state: 'pending', attempts: 1 },
      { payload: { text: 'Second' }, state: 'pending', attempts: 1 },
    ]);
  });

  test('gives its patient’s chart', async () => {
    const { phone } = await openStoredPhone();

    expect(await phone.engine.readChart(phone.engine.getPatientList()[0]!.patient.id)).toMatchObject({
      patient: { subjectId: 'S-001' },
      toxicities: [{ onsetDate: '2026-11-29', syncState: 'synced' }],
      comments: [{ text: 'First' }, { text: 'Second' }],
    });
  });

  test('gives its conflicts and missing records', async () => {
    const { phone } = await openStoredPhone();

    expect(phone.engine.getConflicts()).toMatchObject([{ payload: { onsetDate: '2026-11-29' } }]);
    expect(phone.engine.getMissingRecords()).toMatchObject([{ record: { text: 'Lost in a restore' } }]);
  });

  test('sends its retained and pending items to a server with another history', async () => {
    const { server, phone } = await openStoredPhone();

    await phone.engine.syncNow();

    expect([...server.tables.toxicities.values()]).toMatchObject([{ onsetDate: '2026-11-29' }]);
    expect(server.tables.comments.size).toBe(2);
  });
});
