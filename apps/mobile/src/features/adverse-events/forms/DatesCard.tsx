import { type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateField } from '@/ui/form/DateField';
import { ListGroup } from '@/ui/ListGroup';

import { type ToxicityInput } from './toxicity-fields';

/** A fatal event has no resolved date to enter: it ends on the date of its grade 5 score. */
export function DatesCard({ isFatal }: { isFatal: boolean }): ReactNode {
  const { control } = useFormContext<ToxicityInput>();
  return (
    <ListGroup>
      <DateField control={control} name="onsetDate" label="Onset" variant="row" />
      {!isFatal && (
        <DateField
          control={control}
          name="resolvedDate"
          label="Resolved"
          variant="row"
          placeholder="Ongoing"
          isClearable
        />
      )}
    </ListGroup>
  );
}
