import { suggestDrugNames } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { TextField } from '@/ui/form/TextField';
import { Chip } from '@/ui/inputs/Chip';
import { Row } from '@/ui/Row';

import { type NewCourseInput } from './new-course-form';

export function DrugNameField(): ReactNode {
  const { control, setValue, setFocus } = useFormContext<NewCourseInput>();
  const suggestions = suggestDrugNames(useWatch({ control, name: 'drug' }));

  function acceptSuggestion(drug: string): void {
    setValue('drug', drug, { shouldDirty: true, shouldValidate: true });
    setFocus('dose');
  }

  return (
    <>
      <TextField
        control={control}
        name="drug"
        label="Drug name"
        placeholder="Type or choose below"
        nextField="dose"
        autoComplete="off"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <Row gap={6} isWrapping>
          {suggestions.map((drug) => (
            <Chip key={drug} label={drug} isFlexible onPress={() => acceptSuggestion(drug)} />
          ))}
        </Row>
      )}
    </>
  );
}
