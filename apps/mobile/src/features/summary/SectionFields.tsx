import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useSyncStatus } from '@/sync/useSyncStatus';
import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { Notice } from '@/ui/feedback/Notice';
import { CheckboxGroupField } from '@/ui/form/CheckboxGroupField';
import { Icon } from '@/ui/Icon';

import type { SummaryFormControl } from './summary-form';
import { SECTION_TITLES, SUMMARY_SECTIONS } from './summary-sections';

export function SectionFields({ control }: { control: SummaryFormControl }): ReactNode {
  const { isOffline } = useSyncStatus();
  const isAuditChosen = useWatch({ control, name: 'sections' }).includes('audit');
  const options = SUMMARY_SECTIONS.map((section) => ({
    value: section,
    label: SECTION_TITLES[section],
    // Once chosen it stays enabled, so that it can be cleared after the connection is lost.
    isDisabled: section === 'audit' && isOffline && !isAuditChosen,
  }));

  return (
    <Card>
      <CardHeader
        title="In the PDF"
        subtitle="Subject ID and initials only, never the MRN or date of birth."
        trailing={<Icon name="document" color="primary" />}
      />
      <CheckboxGroupField
        control={control}
        name="sections"
        label="Sections"
        isLabelHidden
        options={options}
      />
      {isOffline && (
        <Notice
          icon="offline"
          message="The audit trail needs a connection. The other sections work offline."
        />
      )}
    </Card>
  );
}
