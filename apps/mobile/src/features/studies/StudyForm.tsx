import { ACUTE_CRITERIA_LABELS } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { describeError } from '@/api/error-messages';
import { useApiClient } from '@/session/useApiClient';
import type { Study } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Notice } from '@/ui/feedback/Notice';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormScreen } from '@/ui/form/FormScreen';
import { TextField } from '@/ui/form/TextField';
import { throwFieldError } from '@/ui/form/throw-field-error';
import { buildOptions } from '@/ui/option';

import { ACUTE_CRITERIA_DESCRIPTIONS } from './acute-criteria';
import { acuteCriteriaSchema, buildStudyUpdate, studySchema, type StudyValues } from './study-schema';

const CRITERIA_OPTIONS = buildOptions(acuteCriteriaSchema.options, ACUTE_CRITERIA_LABELS);

/** Edits `study`, or adds one without it. */
export function StudyForm({ study }: { study?: Study }): ReactNode {
  const api = useApiClient();
  const engine = useSyncEngine();
  const [shownValues] = useState<StudyValues>({
    name: study?.name ?? '',
    protocolNo: study?.protocolNo ?? '',
    acuteCriteria: study?.acuteCriteria ?? 'seattle',
  });
  const form = useForm({ resolver: zodResolver(studySchema), defaultValues: shownValues });
  const acuteCriteria = useWatch({ control: form.control, name: 'acuteCriteria' });

  async function saveStudy(values: StudyValues): Promise<void> {
    const request = study
      ? api.patch('/studies/{studyId}', {
          path: { studyId: study.id },
          body: buildStudyUpdate(shownValues, values),
        })
      : api.post('/studies', { body: values });
    await request.catch(throwFieldError);
    await engine.syncNow();
  }

  return (
    <FormScreen
      title={study ? 'Edit study' : 'New study'}
      form={form}
      submitLabel="Save study"
      successMessage="Study saved"
      onSubmit={saveStudy}
      getErrorMessage={describeError}
    >
      <FieldGroup>
        <TextField
          control={form.control}
          name="name"
          label="Study name"
          autoCapitalize="words"
          nextField="protocolNo"
        />
        <TextField
          control={form.control}
          name="protocolNo"
          label="Protocol number (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
          isMono
        />
        <ChoiceField
          control={form.control}
          name="acuteCriteria"
          label="Acute GVHD criteria"
          options={CRITERIA_OPTIONS}
          hint={ACUTE_CRITERIA_DESCRIPTIONS[acuteCriteria]}
        />
      </FieldGroup>
      {study && acuteCriteria !== study.acuteCriteria && (
        <Notice message="The new criteria apply to new assessments. Saved ones keep their criteria and grade." />
      )}
    </FormScreen>
  );
}
