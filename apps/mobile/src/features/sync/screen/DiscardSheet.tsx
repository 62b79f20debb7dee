import { formatCount } from '@graftline/clinical';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { findDependents } from '@/sync/outbox/find-dependents';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { FormSheet } from '@/ui/form/FormSheet';

import type { ItemSheetProps } from './item-sheet';
import { OutboxItemPreview } from './OutboxItemPreview';

export function DiscardSheet({ item, onClose }: ItemSheetProps): ReactNode {
  const engine = useSyncEngine();
  const form = useForm();
  const [dependents] = useState(() => findDependents(engine.getOutboxItems(), [item]));
  const changeCount = formatCount(dependents.length + 1, 'change');

  return (
    <FormSheet
      form={form}
      title={`Discard ${changeCount}?`}
      message={
        dependents.length === 0
          ? 'It is only on this phone, and cannot be brought back.'
          : 'The later changes depend on the first. All are only on this phone, and cannot be brought back.'
      }
      isDestructive
      submitLabel={`Discard ${changeCount}`}
      successMessage={`${changeCount} discarded`}
      onSubmit={() => engine.discardItem(item.id)}
      onClose={onClose}
    >
      <OutboxItemPreview items={[item, ...dependents]} />
    </FormSheet>
  );
}
