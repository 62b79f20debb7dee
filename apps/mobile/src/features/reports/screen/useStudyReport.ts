import type { EventFilter } from '@graftline/clinical';
import { useEffect, useState } from 'react';

import { buildStudyReport, type ReportCache, type StudyReport } from '@/features/reports/build-study-report';
import type { Study } from '@/sync/local-records';
import { usePatientList } from '@/sync/usePatientList';
import { useSyncEngine } from '@/sync/useSyncEngine';

interface ReportState {
  /** The last complete report, which stays on screen during a recount. Null before the first and after a failure. */
  report: StudyReport | null;
  /** From 0 to 1 while a count runs for long enough to notice; otherwise null. */
  progress: number | null;
}

/** Counts again whenever `filters` or a record changes, and stops when the screen is left. */
export function useStudyReport(
  study: Study,
  filters: EventFilter[],
): ReportState & { retryReport: () => void } {
  const engine = useSyncEngine();
  const patientList = usePatientList().data;
  const [cache, setCache] = useState<ReportCache>(() => new WeakMap());
  const [state, setState] = useState<ReportState>({ report: null, progress: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function reportProgress(progress: number): void {
      if (!signal.aborted) setState(({ report }) => ({ report, progress }));
    }
    function showResult(report: StudyReport | null): void {
      if (!signal.aborted) setState({ report, progress: null });
    }
    buildStudyReport(engine, { study, filters, cache }, { signal, reportProgress }).then(showResult, () =>
      showResult(null),
    );
    return () => controller.abort();
  }, [engine, study, filters, cache, patientList]);

  return { ...state, retryReport: () => setCache(new WeakMap()) };
}
