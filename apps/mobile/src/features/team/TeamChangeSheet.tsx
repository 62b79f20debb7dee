import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { describeError } from '@/api/error-messages';
import { FormSheet } from '@/ui/form/FormSheet';
import { Icon } from '@/ui/Icon';
import { InsetPanel } from '@/ui/InsetPanel';
import { Column } from '@/ui/Column';
import { Text } from '@/ui/Text';

import { useTeamReload } from './useTeam';

interface TeamChangeSheetProps {
  title: string;
  message: string;
  /** The member or invitee whom the change affects. */
  email: string;
  submitLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  sendChange: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a change, and stays open to show its progress or error. */
export function TeamChangeSheet({ email, sendChange, ...sheetProps }: TeamChangeSheetProps): ReactNode {
  const form = useForm();
  const reloadTeam = useTeamReload();

  async function submitChange(): Promise<void> {
    await sendChange();
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={submitChange}
      onSaved={reloadTeam}
      getErrorMessage={describeError}
    >
      <InsetPanel>
        <Icon name="mail" color="primary" />
        <Column isFlexible>
          <Text variant="row">{email}</Text>
        </Column>
      </InsetPanel>
    </FormSheet>
  );
}
