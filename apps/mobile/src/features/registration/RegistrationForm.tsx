import { formatDate, toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Schemas } from '@/api/api-types';
import { describeError } from '@/api/error-messages';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { CheckboxField } from '@/ui/form/CheckboxField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormScreen } from '@/ui/form/FormScreen';
import { TextField } from '@/ui/form/TextField';
import { throwFieldError } from '@/ui/form/throw-field-error';

import { parseNpi } from './npi';
import { NpiLookup } from './NpiLookup';
import { getRegistrationDefaults, registrationSchema } from './registration-schema';

function describeSubscription(description: string, optedInAt: string | null | undefined): string {
  return optedInAt
    ? `${description} Subscribed on ${formatDate(toCalendarDate(new Date(optedInAt)))}.`
    : description;
}

export function RegistrationForm({
  registration,
}: {
  registration: Schemas['Registration'] | null;
}): ReactNode {
  const api = useApiClient();
  const { displayName, email } = useCurrentMember();
  const { site } = useSiteDirectory();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: getRegistrationDefaults(
      registration ?? { name: displayName === email ? '' : displayName, organization: site?.name },
    ),
  });
  const { control } = form;
  const [npiText, confirmedMatch] = useWatch({ control, name: ['npi', 'confirmedMatch'] });
  const parsedNpi = parseNpi(npiText);
  const npi = parsedNpi.isValid ? parsedNpi.value : null;

  async function saveRegistration(body: Schemas['RegistrationRequest']): Promise<void> {
    await api.put('/registration', { body }).catch(throwFieldError);
  }

  return (
    <FormScreen
      title="Stay informed"
      subtitle={email}
      form={form}
      submitLabel="Save"
      successMessage="Preferences saved"
      onSubmit={saveRegistration}
      getErrorMessage={describeError}
    >
      <FieldGroup>
        <TextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
          nextField="role"
        />
        <TextField
          control={control}
          name="role"
          label="Role"
          placeholder="Your job title"
          nextField="organization"
        />
        <TextField
          control={control}
          name="organization"
          label="Organization"
          autoCapitalize="words"
          nextField="npi"
        />
        <TextField
          control={control}
          name="npi"
          label="NPI (optional)"
          hint="Your 10-digit U.S. National Provider Identifier."
          inputMode="numeric"
          isMono
        />
        {npi !== null && (
          <NpiLookup
            npi={npi}
            confirmedName={confirmedMatch?.npi === npi ? confirmedMatch.providerName : null}
            onConfirm={(providerName) =>
              form.setValue('confirmedMatch', providerName === null ? null : { npi, providerName }, {
                shouldDirty: true,
              })
            }
          />
        )}
      </FieldGroup>
      <FieldGroup title="Send me">
        <CheckboxField
          control={control}
          name="newsletterOptIn"
          label="Newsletter"
          description={describeSubscription('News for research teams.', registration?.newsletterOptInAt)}
        />
        <CheckboxField
          control={control}
          name="updatesOptIn"
          label="Product updates"
          description={describeSubscription('New versions of Graftline.', registration?.updatesOptInAt)}
        />
      </FieldGroup>
    </FormScreen>
  );
}
