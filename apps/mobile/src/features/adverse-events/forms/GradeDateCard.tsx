import { type CalendarDate, toCalendarDate } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { DateField } from '@/ui/form/DateField';
import { ChoiceChips } from '@/ui/inputs/ChoiceChips';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/useNow';

import { getShownResolvedDate, type NewEventInput, spansSeveralDays } from './new-event-form';

interface GradeDateCardProps {
  openedOn: CalendarDate;
  isFatal: boolean;
}

/** Asks for the first score's date when the event spans several days. It has no default, since any day is possible. */
export function GradeDateCard({ openedOn, isFatal }: GradeDateCardProps): ReactNode {
  const today = toCalendarDate(useNow());
  const { control, setValue } = useFormContext<NewEventInput>();
  const [grade, onsetDate, enteredResolvedDate, assessedOn] = useWatch({
    control,
    name: ['grade', 'onsetDate', 'resolvedDate', 'assessedOn'],
  });
  const resolvedDate = getShownResolvedDate({ grade, resolvedDate: enteredResolvedDate });
  if (onsetDate === null || !spansSeveralDays({ onsetDate, resolvedDate }, openedOn)) return null;

  const title = isFatal ? 'Date of death' : 'Date of this grade';
  const shortcuts = [
    { value: onsetDate, label: 'At onset' },
    resolvedDate === null ? { value: today, label: 'Today' } : { value: resolvedDate, label: 'Last day' },
  ];

  return (
    <Card>
      <CardHeader title={title} trailing={<Text variant="label">Required</Text>} />
      <ChoiceChips
        label={`${title}: shortcuts`}
        options={shortcuts}
        value={assessedOn}
        onChange={(date) => setValue('assessedOn', date, { shouldDirty: true, shouldValidate: true })}
      />
      <DateField
        control={control}
        name="assessedOn"
        label={title}
        isLabelHidden
        placeholder="Another day"
        minimumDate={onsetDate}
      />
    </Card>
  );
}
