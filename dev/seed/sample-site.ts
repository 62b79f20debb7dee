import { randomUUID } from 'node:crypto';

import { addCalendarDays, toCalendarDate } from '@graftline/clinical';

import type { Role, Schemas } from '@/api/api-types';
import type { IdentifierCipher } from '@/crypto/identifier-cipher';
import type { PushItem } from '@/sync/protocol/messages';

import type { ServerStack } from '../stack/server-stack';
import { TEST_LOGINS } from '../test-logins';
import { ChartBuilder, getPastDate, getTermCode } from './chart-builder';
import { encryptIdentifiers } from './encrypt-identifiers';
import { signToxicities, updateToxicity } from './review-steps';
import {
  addAcuteGvhdCourse,
  addChronicGvhdCourse,
  addSepsisCourse,
  createRoutineCourse,
  type ClinicalCourse,
} from './sample-courses';
import { createTestSite, type TestMember, type TestSite } from './test-site';

interface SamplePatient {
  subjectId: string;
  initials: string;
  currentDay: number;
  addCourse?: ClinicalCourse;
}

const TRANSPLANT_PATIENTS: SamplePatient[] = [
  { subjectId: 'S-001', initials: 'JD', currentDay: 88 },
  { subjectId: 'S-004', initials: 'HC', currentDay: 75 },
  { subjectId: 'S-007', initials: 'AL', currentDay: 61 },
  { subjectId: 'S-009', initials: 'TNV', currentDay: 50 },
  { subjectId: 'S-012', initials: 'OS', currentDay: 39 },
  { subjectId: 'S-014', initials: 'MK', currentDay: 32, addCourse: addAcuteGvhdCourse },
  { subjectId: 'S-018', initials: 'GF', currentDay: 23 },
  { subjectId: 'S-021', initials: 'RT', currentDay: 11, addCourse: addSepsisCourse },
  { subjectId: 'S-024', initials: 'EB', currentDay: -4 },
];
const CHRONIC_PATIENT = {
  subjectId: 'C-103',
  initials: 'PWN',
  currentDay: 204,
  addCourse: addChronicGvhdCourse,
};

export interface SampleSite extends TestSite {
  members: Record<Role, TestMember>;
  /** Every seeded record, as pulled. */
  records: Schemas['PulledRecords'];
  getPatientId(subjectId: string): string;
}

async function buildPatientItems(
  cipher: IdentifierCipher,
  studyId: string,
  patient: SamplePatient,
): Promise<PushItem[]> {
  const { subjectId, initials, currentDay, addCourse = createRoutineCourse(currentDay) } = patient;
  const patientId = randomUUID();
  const mrn = `7700${subjectId.slice(2)}`;
  const transplantDate = getPastDate(currentDay);
  const birthDate = addCalendarDays('1960-01-01', currentDay * 61);
  const identifiers = await encryptIdentifiers(cipher, patientId, mrn, birthDate);
  const chart = new ChartBuilder(studyId, { subjectId, initials, transplantDate, ...identifiers }, patientId);
  addCourse(chart, (transplantDay) => addCalendarDays(transplantDate, transplantDay));
  return chart.takeItems();
}

function listItemsBetween(items: PushItem[], startDate: string, endDate: string): PushItem[] {
  return items
    .filter(({ recordedAt }) => {
      const date = toCalendarDate(new Date(recordedAt));
      return date >= startDate && date <= endDate;
    })
    .sort((left, right) => left.recordedAt.localeCompare(right.recordedAt));
}

function getPatientId(records: Schemas['PulledRecords'], subjectId: string): string {
  const patient = records.patients.find((candidate) => candidate.subjectId === subjectId);
  if (patient === undefined) throw new Error(`subjectId ${subjectId} is not in the sample site`);
  return patient.id;
}

/** Signs S-001's events and S-014's mucositis, whose onset two members then change without seeing each other. */
async function addReviewHistory(
  investigator: TestMember,
  coordinator: TestMember,
  nurse: TestMember,
): Promise<void> {
  const { records } = await investigator.api.get('/sync', { query: { since: 0 } });
  const listToxicities = (subjectId: string): Schemas['Toxicity'][] =>
    records.toxicities.filter(({ patientId }) => patientId === getPatientId(records, subjectId));
  const mucositis = listToxicities('S-014').find(
    ({ termCode }) => termCode === getTermCode('Mucositis oral'),
  );
  if (mucositis === undefined) throw new Error('S-014 has no Mucositis oral');

  await signToxicities(
    investigator,
    [...listToxicities('S-001'), mucositis].map(({ id }) => id),
  );
  const { id, onsetDate } = mucositis;
  const previousValues = { onsetDate };
  await updateToxicity(coordinator, id, {
    previousValues,
    payload: { onsetDate: addCalendarDays(onsetDate, -2) },
  });
  await updateToxicity(nurse, id, {
    previousValues,
    payload: { onsetDate: addCalendarDays(onsetDate, -1) },
    reason: 'Per nursing note',
  });
}

/** Seeds a site with two studies and the test logins, through the API. S-014's MRN is 7700014, and so on. */
export async function seedSampleSite(stack: ServerStack): Promise<SampleSite> {
  const [adminLogin, coordinatorLogin, investigatorLogin, monitorLogin] = TEST_LOGINS;
  const site = await createTestSite(stack, adminLogin);
  const [coordinator, investigator, monitor, nurse] = await Promise.all([
    site.addMember('coordinator', coordinatorLogin),
    site.addMember('investigator', investigatorLogin),
    site.addMember('monitor', monitorLogin),
    site.addMember('coordinator', { email: 'nurse@example.org', displayName: 'Study Nurse' }),
  ]);
  const chronicStudy = await site.admin.api.post('/studies', {
    body: { name: 'GVH-2604', protocolNo: '26-0418', acuteCriteria: 'magic' },
  });

  const itemsByPatient = await Promise.all([
    ...TRANSPLANT_PATIENTS.map((patient) => buildPatientItems(site.cipher, site.study.id, patient)),
    buildPatientItems(site.cipher, chronicStudy.id, CHRONIC_PATIENT),
  ]);
  const items = itemsByPatient.flat();
  await coordinator.pushItems(listItemsBetween(items, getPastDate(365), getPastDate(14)));
  await nurse.pushItems(listItemsBetween(items, getPastDate(13), getPastDate(2)));
  await coordinator.pushItems(listItemsBetween(items, getPastDate(1), getPastDate(0)));
  await addReviewHistory(investigator, coordinator, nurse);

  const { records } = await coordinator.api.get('/sync', { query: { since: 0 } });
  return {
    ...site,
    members: { admin: site.admin, coordinator, investigator, monitor },
    records,
    getPatientId: (subjectId) => getPatientId(records, subjectId),
  };
}
