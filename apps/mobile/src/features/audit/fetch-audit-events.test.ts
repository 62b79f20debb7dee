import { createApiClient } from '@/api/api-client';

import { buildEvent } from './audit.fixtures';
import { fetchAllAuditEvents } from './fetch-audit-events';

test('every page of the filter is fetched, newest first', async () => {
  const fetch = jest
    .fn()
    .mockResolvedValueOnce(Response.json({ events: [buildEvent({ sequence: 7 })], nextBefore: 7 }))
    .mockResolvedValueOnce(Response.json({ events: [buildEvent({ sequence: 3 })], nextBefore: null }));

  const events = await fetchAllAuditEvents(createApiClient({ baseUrl: 'http://127.0.0.1', fetch }), {
    patientId: 'patient',
  });

  expect(events.map((event) => event.sequence)).toEqual([7, 3]);
  expect(fetch).toHaveBeenLastCalledWith(
    expect.stringContaining('patientId=patient&before=7'),
    expect.anything(),
  );
});
