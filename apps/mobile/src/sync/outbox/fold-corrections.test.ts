import { randomUUID } from 'node:crypto';

import {
  buildDrugEdit,
  buildPatientEdit,
  buildToxicityEdit,
} from '../../../../../dev/testing/sync/sample-edits';
import type { Edit } from '../edits';
import type { OutboxItem } from '../outbox-item';
import { foldCorrections } from './fold-corrections';

const patient = buildPatientEdit();

function buildItem(edit: Edit, fields: Partial<OutboxItem>): OutboxItem {
  return {
    ...edit,
    id: randomUUID(),
    position: 1,
    recordedAt: '2026-12-01T09:00:00Z',
    state: 'pending',
    attempts: 0,
    error: null,
    firstAppliedAt: null,
    ...fields,
  };
}

describe('a confirmation that waits for a rejected update', () => {
  const toxicity = buildToxicityEdit(patient);
  const waitingItems = [
    buildItem(toxicity, { action: 'update', payload: { onsetDate: '2099-01-01' }, state: 'rejected' }),
    buildItem(toxicity, { action: 'confirm', payload: {}, previousValues: { attribution: 'possible' } }),
  ];

  test('does not undo a later change of the attribution', () => {
    const update = buildItem(toxicity, { action: 'update', payload: { attribution: 'probable' } });

    expect(foldCorrections([...waitingItems, update], randomUUID)).toMatchObject([
      { action: 'update', payload: { attribution: 'probable' } },
    ]);
  });

  test('is kept when the correction changes another field', () => {
    const update = buildItem(toxicity, { action: 'update', payload: { onsetDate: '2026-12-02' } });

    expect(foldCorrections([...waitingItems, update], randomUUID)).toMatchObject([
      { action: 'update' },
      { action: 'confirm' },
    ]);
  });
});

test('a stop date is not merged into a rejected dose change', () => {
  const doseChange = buildDrugEdit(patient, { courseId: randomUUID() });
  const items = [
    buildItem(doseChange, { state: 'rejected' }),
    buildItem(doseChange, { action: 'update', payload: { stopDate: '2026-12-20' } }),
  ];

  expect(foldCorrections(items, randomUUID)).toEqual(items);
});
