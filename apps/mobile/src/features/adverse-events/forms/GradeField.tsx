import { CTCAE_GRADES, type CtcaeTerm, FATAL_GRADE } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame } from '@/ui/form/FieldFrame';
import { GradedOption } from '@/ui/inputs/GradedOption';
import { RadioGroup } from '@/ui/inputs/RadioGroup';
import { useConfirm } from '@/ui/sheets/useConfirm';
import { Text } from '@/ui/Text';

import { describeGradeDefinitions } from './grade-notes';

const FATAL_GRADE_CONFIRMATION = {
  title: 'Record a death?',
  message:
    'Grade 5 means that the patient died of this adverse event. The event will be saved as serious and fatal, ending on the date of death.',
  confirmLabel: 'Confirm grade 5',
  isDestructive: true,
};

/** Binds to `grade` in the enclosing `FormProvider`. */
export function GradeField({ term }: { term: CtcaeTerm }): ReactNode {
  const confirm = useConfirm();
  const { field, fieldState } = useController<{ grade: number | null }>({ name: 'grade' });

  async function selectGrade(grade: number): Promise<void> {
    const needsConfirmation = grade === FATAL_GRADE && field.value !== FATAL_GRADE;
    if (!needsConfirmation || (await confirm(FATAL_GRADE_CONFIRMATION))) field.onChange(grade);
  }

  return (
    <>
      <FieldFrame name="grade" error={fieldState.error?.message}>
        <RadioGroup label="Grade">
          {CTCAE_GRADES.map((grade) => (
            <GradedOption
              key={grade}
              grade={grade}
              description={term.gradeDefs[grade - 1] || 'Not defined for this term'}
              isDisabled={!term.gradeDefs[grade - 1]}
              isSelected={field.value === grade}
              onPress={() => selectGrade(grade)}
            />
          ))}
        </RadioGroup>
      </FieldFrame>
      <Text variant="caption">{describeGradeDefinitions(term)}</Text>
    </>
  );
}
