import { isActive } from '@graftline/clinical';

import { findRejectedDateField } from '@/features/sync/corrections';
import type { OutboxItem } from '@/sync/outbox-item';
import { findDependents } from '@/sync/outbox/find-dependents';
import { canMoveEntries, findMovableEntries } from '@/sync/outbox/move-entries';

import type { Random } from './random';
import { drawDate } from './random-values';
import type { SimulatedPhone } from './simulated-phone';

/** Takes one of the actions that Settings › Sync offers for the rejected `item`, and returns its name. */
export async function resolveRejection(
  random: Random,
  phone: SimulatedPhone,
  item: OutboxItem,
): Promise<string> {
  const { engine, ledger } = phone;
  const otherPatients = engine
    .getPatientList()
    .map(({ patient }) => patient)
    .filter((patient) => isActive(patient) && patient.id !== item.patientId);
  const field = findRejectedDateField(item);

  if (canMoveEntries(engine.getOutboxItems(), item) && otherPatients.length > 0) {
    await moveEntries(phone, item, random.drawElement(otherPatients).id);
    return 'move';
  }
  if (field !== null) {
    const fields = { [field]: drawDate(random) };
    await engine.correctItem(item.id, fields);
    ledger.addCorrection(item, fields);
    return 'correction';
  }
  if (random.drawBoolean(0.7)) {
    await engine.retryItem(item.id);
    return 'retry';
  }
  await discardItem(phone, item);
  return 'discard';
}

export async function discardItem({ engine, ledger }: SimulatedPhone, item: OutboxItem): Promise<void> {
  const listedItems = [item, ...findDependents(engine.getOutboxItems(), [item])];
  await engine.discardItem(item.id);
  ledger.discardedItems.push(...listedItems);
}

async function moveEntries(
  { engine, ledger }: SimulatedPhone,
  item: OutboxItem,
  patientId: string,
): Promise<void> {
  const items = engine.getOutboxItems();
  await engine.moveEntries(item.patientId, patientId);
  for (const entry of findMovableEntries(items, item.patientId)) {
    ledger.addCorrection(entry, entry.action === 'create' ? { patientId } : {});
  }
  const enrollmentItems = [item, ...findDependents(items, [item])].filter(
    ({ table }) => table === 'patients',
  );
  ledger.discardedItems.push(...enrollmentItems);
}
