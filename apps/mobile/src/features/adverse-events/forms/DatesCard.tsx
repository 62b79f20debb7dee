import { type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateField } from '@/ui/form/DateField';
import { ListGroup } from '@/ui/ListGroup';

import { type ToxicityInput } from './toxicity-fields';

export function DatesCard(): ReactNode {
  const { control } = useFormContext<ToxicityInput>();
  return (
    <ListGroup>
      <DateField control={control} name="onsetDate" label="Onset" variant="row" />
      <DateField
        control={control}
        name="resolvedDate"
        label="Resolved"
        variant="row"
        placeholder="Ongoing"
        isClearable
      />
    </ListGroup>
  );
}
