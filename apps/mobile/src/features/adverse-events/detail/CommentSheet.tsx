import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { buildCommentEdit, COMMENT_MAX_LENGTH } from '@/features/adverse-events/forms/child-entries';
import { CommentField } from '@/features/adverse-events/forms/CommentField';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { useRecordId } from '@/features/records/forms/useRecordId';
import { createRequiredTextSchema } from '@/features/records/schemas/free-text-schema';

import { type EventSheetProps } from './event-props';
import { EventFormSheet } from './EventFormSheet';

export function CommentSheet({ patient, event, onClose }: EventSheetProps): ReactNode {
  const commentId = useRecordId();
  const mrnCheck = useMrnCheck(patient);
  const schema = z.object({
    comment: createRequiredTextSchema(COMMENT_MAX_LENGTH, mrnCheck, 'Write a comment.'),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { comment: '' } });

  return (
    <EventFormSheet
      title="New comment"
      patient={patient}
      event={event}
      form={form}
      buildEdits={({ comment }) => [buildCommentEdit(event.toxicity, commentId, comment)]}
      submitLabel="Save comment"
      successMessage="Comment saved"
      onClose={onClose}
    >
      <FormProvider {...form}>
        <CommentField />
      </FormProvider>
    </EventFormSheet>
  );
}
