import { type AssessmentSummary, isActive, sortLatestFirst } from '@graftline/clinical';
import { type ReactNode, useMemo, useState } from 'react';

import { ShowStruckSwitch } from '@/features/records/strike/ShowStruckSwitch';
import { useCanEdit } from '@/features/records/useCanEdit';
import { type Patient } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Button, type ButtonAction } from '@/ui/Button';
import { Column } from '@/ui/Column';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { ScreenList } from '@/ui/screens/ScreenList';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/theme/tokens';

import { type AssessmentView, describeResult } from './assessment-view';
import { AssessmentCard } from './AssessmentCard';
import { AssessmentGrid } from './grid/AssessmentGrid';
import { openAssessmentForm } from './open-assessment';

interface AssessmentSegmentProps<Assessment> {
  patient: Patient;
  assessments: readonly Assessment[];
  summary: AssessmentSummary<Assessment> | null;
  buildView: (assessment: Assessment) => AssessmentView;
  table: AssessmentView['table'];
  emptyTitle: string;
  emptyMessage: string;
}

type ListItem = AssessmentView | 'struckHeader';

export function AssessmentSegment<Assessment extends AssessmentView['record']>({
  patient,
  assessments,
  summary,
  buildView,
  table,
  emptyTitle,
  emptyMessage,
}: AssessmentSegmentProps<Assessment>): ReactNode {
  const engine = useSyncEngine();
  const canEdit = useCanEdit(patient);
  const [showsStruck, setShowsStruck] = useState(false);
  const views = useMemo(
    () => sortLatestFirst(assessments, ({ date }) => date).map(buildView),
    [assessments, buildView],
  );
  const activeViews = views.filter(({ record }) => isActive(record));
  const struckViews = views.filter(({ record }) => !isActive(record));

  const items: ListItem[] = [...activeViews];
  if (struckViews.length > 0) items.push('struckHeader');
  if (showsStruck) items.push(...struckViews);

  const assessAction: ButtonAction | undefined = canEdit
    ? { label: 'Assess', icon: 'add', onPress: () => openAssessmentForm(table, { patientId: patient.id }) }
    : undefined;

  const header =
    summary === null ? (
      <EmptyState icon="assessment" title={emptyTitle} message={emptyMessage} action={assessAction} />
    ) : (
      <Column gap={spacing.md}>
        <SectionHeader
          title={`Current: ${describeResult(buildView(summary.current))}\nMaximum: ${buildView(summary.maximum).banner.result}`}
          action={assessAction && <Button {...assessAction} variant="tonal" isCompact />}
        />
        <AssessmentGrid views={activeViews} transplantDate={patient.transplantDate} />
      </Column>
    );

  // A list's header cannot grow to center the empty state.
  if (items.length === 0) return <ScreenScroll onRefresh={() => engine.syncNow()}>{header}</ScreenScroll>;

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => (item === 'struckHeader' ? item : item.record.id)}
      getItemType={(item) => (item === 'struckHeader' ? item : 'assessment')}
      renderItem={({ item }) =>
        item === 'struckHeader' ? (
          <SectionHeader
            title="Struck"
            count={struckViews.length}
            action={<ShowStruckSwitch isOn={showsStruck} onChange={setShowsStruck} />}
          />
        ) : (
          <AssessmentCard view={item} transplantDate={patient.transplantDate} />
        )
      }
      ListHeaderComponent={header}
      onRefresh={() => engine.syncNow()}
    />
  );
}
