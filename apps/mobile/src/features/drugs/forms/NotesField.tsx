import { type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { MultilineField } from '@/ui/form/MultilineField';

import { type DoseInput, NOTES_MAX_LENGTH } from './dose-fields';

export function NotesField(): ReactNode {
  const { control } = useFormContext<DoseInput>();
  return (
    <MultilineField control={control} name="notes" label="Notes (optional)" maxLength={NOTES_MAX_LENGTH} />
  );
}
