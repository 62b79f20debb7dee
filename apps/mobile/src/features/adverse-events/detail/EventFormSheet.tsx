import { type ReactNode } from 'react';
import { type FieldValues } from 'react-hook-form';

import { assertNotStruck } from '@/features/records/forms/assert-not-struck';
import { ChartFormSheet, type ChartFormSheetProps } from '@/features/records/forms/ChartFormSheet';

import { formatEventLabel } from './event-facts';
import { type EventSheetProps } from './event-props';

type EventFormSheetProps<Values extends FieldValues, Output> = EventSheetProps &
  Omit<ChartFormSheetProps<Values, Output>, 'message'>;

/** A `ChartFormSheet` that names `event`, and refuses to save once the event has been struck. */
export function EventFormSheet<Values extends FieldValues, Output>({
  patient,
  event,
  buildEdits,
  ...sheetProps
}: EventFormSheetProps<Values, Output>): ReactNode {
  return (
    <ChartFormSheet
      {...sheetProps}
      message={formatEventLabel(event, patient)}
      buildEdits={(values) => {
        assertNotStruck(event.toxicity, 'adverse event');
        return buildEdits(values);
      }}
    />
  );
}
