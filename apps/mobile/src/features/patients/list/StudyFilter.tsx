import type { ReactNode } from 'react';

import { formatStudyLabel } from '@/features/patients/study-label';
import type { Study } from '@/sync/local-records';
import { ChoiceChips } from '@/ui/inputs/ChoiceChips';

interface StudyFilterProps {
  studies: Study[];
  studyId: string | null;
  onChange: (studyId: string | null) => void;
}

export function StudyFilter({ studies, studyId, onChange }: StudyFilterProps): ReactNode {
  const options = [
    { value: null, label: 'All studies' },
    ...studies.map((study) => ({ value: study.id, label: formatStudyLabel(study) })),
  ];
  return (
    <ChoiceChips isScrollable label="Filter by study" options={options} value={studyId} onChange={onChange} />
  );
}
