import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { describeError } from '@/api/error-messages';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { EmailField } from '@/ui/form/EmailField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormScreen } from '@/ui/form/FormScreen';
import { MultilineField } from '@/ui/form/MultilineField';
import { TextField } from '@/ui/form/TextField';
import { throwFieldError } from '@/ui/form/throw-field-error';
import { NoPermissionScreen } from '@/ui/screens/NoPermissionScreen';

import { AttachmentField } from './AttachmentField';
import { LINK_REQUEST_QUERY_KEY } from './link-request-query';
import {
  buildLinkRequestBody,
  linkRequestSchema,
  type LinkRequestValues,
  MESSAGE_MAX_LENGTH,
} from './link-request-schema';

const TITLE = 'Request a link';
const UPLOAD_TIMEOUT_MS = 120_000;

export function LinkRequestFormScreen(): ReactNode {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { displayName, email, canWrite } = useCurrentMember();
  const form = useForm({
    resolver: zodResolver(linkRequestSchema),
    defaultValues: {
      contactName: displayName === email ? '' : displayName,
      contactEmail: email,
      systemName: '',
      message: '',
      attachment: null,
    },
  });
  if (!canWrite)
    return (
      <NoPermissionScreen
        isForm
        title={TITLE}
        message="A monitor cannot request a link for the site. Ask an admin to send the request."
      />
    );

  async function sendLinkRequest(values: LinkRequestValues): Promise<void> {
    const timeoutMs = values.attachment === null ? undefined : UPLOAD_TIMEOUT_MS;
    await api
      .post('/link-requests', { body: buildLinkRequestBody(values), timeoutMs })
      .catch(throwFieldError);
    await queryClient.invalidateQueries({ queryKey: LINK_REQUEST_QUERY_KEY });
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Send request"
      submitIcon="send"
      successMessage="Request sent"
      onSubmit={sendLinkRequest}
      getErrorMessage={describeError}
    >
      <FieldGroup>
        <TextField
          control={form.control}
          name="systemName"
          label="Record system"
          placeholder="Your EHR, EDC or trial system"
          autoCorrect={false}
          nextField="message"
        />
        <MultilineField
          control={form.control}
          name="message"
          label="Message"
          placeholder="What should be linked, and for which studies?"
          hint="This is sent by e-mail. Leave out patient details."
          maxLength={MESSAGE_MAX_LENGTH}
        />
        <AttachmentField form={form} />
      </FieldGroup>
      <FieldGroup>
        <TextField
          control={form.control}
          name="contactName"
          label="Contact name"
          autoCapitalize="words"
          autoComplete="name"
          nextField="contactEmail"
        />
        <EmailField control={form.control} name="contactEmail" label="Contact e-mail" />
      </FieldGroup>
    </FormScreen>
  );
}
