export const SYNCED_RECORD_FIELDS = {
  siteId: 'site',
  patientId: 'patient',
  version: 1,
  sequence: 1,
  createdSequence: 1,
  status: 'active',
  struckReason: null,
  struckBy: null,
  createdAt: '2026-12-13T09:00:00Z',
  createdBy: 'coordinator',
  syncState: 'synced',
} as const;
