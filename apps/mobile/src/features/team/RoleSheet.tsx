import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Schemas } from '@/api/api-types';
import { describeError } from '@/api/error-messages';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { Notice } from '@/ui/feedback/Notice';
import { DropdownField } from '@/ui/form/DropdownField';
import { FormSheet } from '@/ui/form/FormSheet';

import { ROLE_DESCRIPTIONS, ROLE_OPTIONS } from './roles';
import { useTeamReload } from './useTeam';

interface RoleSheetProps {
  member: Schemas['TeamMember'];
  onClose: () => void;
}

export function RoleSheet({ member, onClose }: RoleSheetProps): ReactNode {
  const api = useApiClient();
  const isCurrentMember = useCurrentMember().id === member.id;
  const reloadTeam = useTeamReload();
  const form = useForm({ defaultValues: { role: member.role } });
  const role = useWatch({ control: form.control, name: 'role' });

  async function saveRole(body: Schemas['MemberUpdate']): Promise<void> {
    await api.patch('/team/members/{userId}', { path: { userId: member.id }, body });
  }

  return (
    <FormSheet
      title="Change role"
      message={member.displayName}
      form={form}
      submitLabel="Save"
      successMessage="Role changed"
      onSubmit={saveRole}
      onSaved={reloadTeam}
      getErrorMessage={describeError}
      onClose={onClose}
    >
      <DropdownField
        control={form.control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_DESCRIPTIONS[role]}
      />
      {isCurrentMember && role !== 'admin' && (
        <Notice message="You will no longer manage the team. Only another admin can undo this." />
      )}
    </FormSheet>
  );
}
