import { toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import type { DocumentFile } from '@/device/device-services';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { getStudyCode } from '@/features/documents/document-origin';
import { buildFileName } from '@/features/documents/file-name';
import { useDocumentExport } from '@/features/documents/useDocumentExport';
import { useRecordSource } from '@/features/documents/useRecordSource';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { formatPatientSubtitle } from '@/features/records/patient-label';
import { useCurrentMember } from '@/session/useCurrentMember';
import type { Patient, Study } from '@/sync/local-records';
import { FormScreen } from '@/ui/form/FormScreen';
import { useNow } from '@/ui/useNow';

import { MailFields } from './MailFields';
import { NoMailAccountCard } from './NoMailAccountCard';
import { buildSummaryHtml } from './pdf/build-summary-html';
import { readSummaryInput } from './read-summary-input';
import { SectionFields } from './SectionFields';
import {
  buildMailDraft,
  createSummarySchema,
  getSummaryFormDefaults,
  type SummaryFormValues,
} from './summary-form';
import { SummaryStatus } from './SummaryStatus';
import { useHasMailAccount } from './useHasMailAccount';

export const SUMMARY_TITLE = 'E-mail summary';

/** Stays open after it hands the PDF over, since no phone reliably reports what became of it. */
export function SummaryForm({ patient, study }: { patient: Patient; study: Study }): ReactNode {
  const now = useNow();
  const { documents } = useDeviceServices();
  const { displayName } = useCurrentMember();
  const source = useRecordSource();
  const hasMailAccount = useHasMailAccount();
  const { state, shareDocument, mailDocument } = useDocumentExport();
  const form = useForm({
    resolver: zodResolver(createSummarySchema(useMrnCheck(patient))),
    defaultValues: getSummaryFormDefaults(patient, getStudyCode(study)),
  });
  const { dirtyFields } = useFormState({ control: form.control });
  const hasTypedText = Boolean(dirtyFields.to || dirtyFields.cc || dirtyFields.subject);

  async function createPdf(): Promise<DocumentFile> {
    const request = { patientId: patient.id, sections: form.getValues('sections'), authorName: displayName };
    const fileName = buildFileName([getStudyCode(study), patient.subjectId, 'summary'], 'pdf');
    return documents.createPdf(fileName, buildSummaryHtml(await readSummaryInput(source, request)));
  }

  async function sharePdf(): Promise<void> {
    if (await form.trigger('sections')) await shareDocument(createPdf);
  }

  async function submitSummary(values: SummaryFormValues): Promise<'keepOpen'> {
    await (hasMailAccount ? mailDocument(createPdf, buildMailDraft(patient, values)) : sharePdf());
    return 'keepOpen';
  }

  return (
    <FormScreen
      form={form}
      title={SUMMARY_TITLE}
      subtitle={formatPatientSubtitle(patient, toCalendarDate(now))}
      banner={state.status !== 'idle' && <SummaryStatus state={state} />}
      hasUnsavedInput={hasTypedText && (state.status === 'idle' || state.status === 'failed')}
      secondaryAction={hasMailAccount ? { label: 'Share PDF', onPress: sharePdf } : undefined}
      submitLabel={hasMailAccount ? 'Open in mail' : 'Share PDF'}
      onSubmit={submitSummary}
    >
      {hasMailAccount ? <MailFields control={form.control} /> : <NoMailAccountCard />}
      <SectionFields control={form.control} />
    </FormScreen>
  );
}
