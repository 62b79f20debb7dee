import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/api-types';

import { ChartBuilder } from '../../dev/seed/chart-builder';
import { encryptIdentifiers } from '../../dev/seed/encrypt-identifiers';
import type { TestMember, TestSite } from '../../dev/seed/test-site';

export async function createChartWithMrn(
  site: TestSite,
  mrn: string,
  subjectId = 'S-001',
): Promise<ChartBuilder> {
  const patientId = randomUUID();
  const identifiers = await encryptIdentifiers(site.cipher, patientId, mrn, null);
  return new ChartBuilder(site.study.id, { subjectId, ...identifiers }, patientId);
}

/** Sorts each table by `sequence`, since the server orders a page by the random `patientId` first. */
export async function pullRecords(member: TestMember): Promise<Schemas['PulledRecords']> {
  const { records } = await member.api.get('/sync', { query: { since: 0 } });
  for (const rows of Object.values(records)) rows.sort((left, right) => left.sequence - right.sequence);
  return records;
}
