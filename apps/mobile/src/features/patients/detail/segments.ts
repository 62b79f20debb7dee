import type { ComponentType } from 'react';

import { AdverseEventSegment } from '@/features/adverse-events/AdverseEventSegment';
import { DrugSegment } from '@/features/drugs/DrugSegment';
import { AcuteSegment } from '@/features/gvhd/AcuteSegment';
import { ChronicSegment } from '@/features/gvhd/ChronicSegment';
import type { PatientChart } from '@/sync/local-records';
import type { Option } from '@/ui/option';

interface Segment extends Option<string> {
  Content: ComponentType<{ chart: PatientChart }>;
}

export const SEGMENTS: Segment[] = [
  { value: 'adverseEvents', label: 'AEs', Content: AdverseEventSegment },
  { value: 'acute', label: 'Acute GVHD', Content: AcuteSegment },
  { value: 'chronic', label: 'Chronic GVHD', Content: ChronicSegment },
  { value: 'drugs', label: 'Drugs', Content: DrugSegment },
];
