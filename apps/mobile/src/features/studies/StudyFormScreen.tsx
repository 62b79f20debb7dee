import type { ReactNode } from 'react';

import { useCurrentMember } from '@/session/useCurrentMember';
import { NoPermissionScreen } from '@/ui/screens/NoPermissionScreen';

import { MissingStudyScreen } from './MissingStudyScreen';
import { StudyForm } from './StudyForm';
import { useRouteStudy } from './useRouteStudy';

export function StudyFormScreen(): ReactNode {
  const { isAdmin } = useCurrentMember();
  const { studyId, study } = useRouteStudy();

  if (!isAdmin)
    return <NoPermissionScreen isForm title="Study" message="Only an admin can add or edit a study." />;
  if (studyId !== undefined && study === undefined) return <MissingStudyScreen title="Edit study" />;
  return <StudyForm study={study} />;
}
