import type { Locator, Page } from '@playwright/test';

import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import type { TestMember } from '../../dev/seed/test-site';
import { TEST_PASSWORD } from '../../dev/test-logins';
import { test as baseTest } from './fixtures';
import { fillFields, tapButton } from './page-steps';

interface ReviewFixtures {
  /** Nausea, grade 2, possible, which the coordinator recorded for S-001 five days ago. */
  nausea: { chart: ChartBuilder; toxicityId: string; path: string };
  investigator: TestMember;
}

export const test = baseTest.extend<ReviewFixtures>({
  nausea: async ({ site, coordinator }, provide) => {
    const chart = new ChartBuilder(site.study.id);
    const toxicityId = chart.addAdverseEvent('Nausea', 2, { onsetDate: getPastDate(5) });
    await coordinator.pushItems(chart.takeItems());
    await provide({ chart, toxicityId, path: `/patients/${chart.patientId}/adverse-events/${toxicityId}` });
  },
  investigator: async ({ site }, provide) => provide(await site.addMember('investigator')),
});

export function getAuditEntry(page: Page, title: string): Locator {
  return page.getByRole('group', { name: `${title},` });
}

export async function submitSignature(page: Page, password = TEST_PASSWORD): Promise<void> {
  await fillFields(page, { Password: password });
  await tapButton(page, /^Sign \d+ adverse event/);
}
