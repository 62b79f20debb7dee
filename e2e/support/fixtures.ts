import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { seedSampleSite, type SampleSite } from '../../dev/seed/sample-site';
import { createTestSite, type TestMember, type TestSite } from '../../dev/seed/test-site';
import { startTemporaryStack, type ServerStack } from '../../dev/stack/server-stack';
import { createPhoneContext, type PhoneOptions } from './phone-context';

interface TestFixtures {
  /** A new site with one study and its admin. */
  site: TestSite;
  /** A coordinator who has joined `site` by invitation. */
  coordinator: TestMember;
  /** Opens the app in a new browser context, signed in as `member`, or signed out if it is null. */
  openPhone(member: TestMember | null, options?: PhoneOptions & { path?: string }): Promise<Page>;
}

interface WorkerFixtures {
  stack: ServerStack;
  /** The development seed, shared by a worker's tests. */
  sampleSite: SampleSite;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const stack = await startTemporaryStack();
      await provide(stack);
      await stack.stopStack();
    },
    { scope: 'worker' },
  ],

  sampleSite: [async ({ stack }, provide) => provide(await seedSampleSite(stack)), { scope: 'worker' }],

  site: async ({ stack }, provide) => provide(await createTestSite(stack)),

  coordinator: async ({ site }, provide) => provide(await site.addMember('coordinator')),

  openPhone: async ({ browser, stack }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (member, { path = '/', ...options } = {}) => {
      const context = await createPhoneContext(browser, stack.apiUrl, member, options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
