import type { PatientChart } from '@/sync/local-records';
import type { SyncEngine } from '@/sync/sync-engine';

/** Rejects if the patient has left the phone since it was listed, because a document must not skip one. */
export async function requireChart(engine: SyncEngine, patientId: string): Promise<PatientChart> {
  const chart = await engine.readChart(patientId);
  if (chart === null) throw new Error(`The local copy has no chart for patientId ${patientId}`);
  return chart;
}
