import { summarizePatient } from '@graftline/clinical';

import { listAdverseEvents } from '@/features/adverse-events/adverse-event';
import { buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';
import { buildChart } from '@/features/audit/audit.fixtures';

import { findRowEvent, listReportedRows, listUnreportedRows, type SeriousRow } from './serious-rows';

const REPORTED = { serious: true, reportedAt: '2026-12-14T09:00:00Z' };
const CHART = buildChart({
  toxicities: [
    buildToxicity({ id: 'not serious' }),
    buildToxicity({ id: 'struck', ...REPORTED, status: 'struck' }),
    buildToxicity({ id: 'due later', serious: true, awareAt: '2026-12-20T09:00:00Z' }),
    buildToxicity({ id: 'reported', ...REPORTED }),
    buildToxicity({ id: 'due sooner', serious: true, awareAt: '2026-12-18T09:00:00Z' }),
  ],
});
const ENTRY = { patient: CHART.patient, summary: summarizePatient(CHART), syncState: 'synced' } as const;

const findToxicityId = (row: SeriousRow) => findRowEvent(row, listAdverseEvents(CHART, '5.0'))?.toxicity.id;

test("the unreported rows resolve to a patient's events in deadline order", () => {
  expect(listUnreportedRows([ENTRY]).map(findToxicityId)).toEqual(['due sooner', 'due later']);
});

test('deadlines are ordered across patients', () => {
  const otherEntry = {
    ...ENTRY,
    patient: { ...ENTRY.patient, id: 'other' },
    summary: { ...ENTRY.summary, saeDeadlines: ['2026-12-20T09:00:00.000Z'] },
  };

  expect(listUnreportedRows([ENTRY, otherEntry]).map((row) => row.patientId)).toEqual([
    'patient',
    'other',
    'patient',
  ]);
});

test('the reported rows omit struck events', () => {
  expect(listReportedRows([ENTRY]).map(findToxicityId)).toEqual(['reported']);
});
