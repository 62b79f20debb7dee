import type { ReactNode } from 'react';

import { EmailField } from '@/ui/form/EmailField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { TextField } from '@/ui/form/TextField';

import type { SummaryFormControl } from './summary-form';

export function MailFields({ control }: { control: SummaryFormControl }): ReactNode {
  // Autofill would offer the user's own address.
  const recipientProps = { control, icon: undefined, autoComplete: 'off' } as const;
  return (
    <FieldGroup>
      <EmailField
        {...recipientProps}
        name="to"
        label="To"
        placeholder="name@hospital.org"
        hint="Separate addresses with commas or spaces."
        nextField="cc"
      />
      <EmailField {...recipientProps} name="cc" label="Cc" placeholder="Optional" nextField="subject" />
      <TextField control={control} name="subject" label="Subject" />
    </FieldGroup>
  );
}
