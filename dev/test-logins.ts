export const TEST_PASSWORD = 'graftline-test-login';

/** Unlocks patient identifiers at the seeded site. */
export const TEST_RECOVERY_CODE = 'GRAFT-12345-GRAFT-67890';

export const TEST_LOGINS = [
  { role: 'admin', email: 'admin@example.org', displayName: 'Site Administrator' },
  { role: 'coordinator', email: 'coordinator@example.org', displayName: 'Coordinator' },
  { role: 'investigator', email: 'investigator@example.org', displayName: 'Investigator' },
  { role: 'monitor', email: 'monitor@example.org', displayName: 'Monitor' },
] as const;
