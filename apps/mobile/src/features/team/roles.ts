import type { Role } from '@/api/api-types';
import { roleSchema } from '@/api/session-schema';
import { buildOptions } from '@/ui/option';

export const ROLE_LABELS: Record<Role, string> = {
  coordinator: 'Coordinator',
  investigator: 'Investigator',
  admin: 'Admin',
  monitor: 'Monitor',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  coordinator: 'Enrolls patients and records adverse events, GVHD and drugs.',
  investigator: 'Records like a coordinator, decides attribution and signs adverse events.',
  admin: 'Records like a coordinator, and manages the team and studies.',
  monitor: 'Reads records and the audit trail. Changes nothing, and sees no MRN or birth date.',
};

export const ROLE_OPTIONS = buildOptions(roleSchema.options, ROLE_LABELS);

export function hasInvestigator(members: readonly { role: Role; isActive: boolean }[]): boolean {
  return members.some((member) => member.isActive && member.role === 'investigator');
}
