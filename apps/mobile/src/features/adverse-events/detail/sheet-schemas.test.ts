import { buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';

import { getResolveDefaults } from './sheet-schemas';

const TODAY = '2026-12-20';

test('the resolved date defaults to today', () => {
  expect(getResolveDefaults(buildToxicity(), TODAY).resolvedDate).toBe(TODAY);
});

test('an outcome that says the event continues is cleared', () => {
  expect(getResolveDefaults(buildToxicity({ outcome: 'recovering' }), TODAY).outcome).toBeNull();
});
