import { useDeviceServices } from '@/device/DeviceServicesContext';
import { getDocumentOrigin, getStudyCode } from '@/features/documents/document-origin';
import { buildFileName } from '@/features/documents/file-name';
import { type ExportState, useDocumentExport } from '@/features/documents/useDocumentExport';
import { useRecordSource } from '@/features/documents/useRecordSource';
import { buildReportHtml } from '@/features/reports/build-report-html';
import type { StudyReport } from '@/features/reports/build-study-report';
import { buildCsvFileName, type CsvKind, generateStudyCsv } from '@/features/reports/csv/generate-study-csv';
import { useCurrentMember } from '@/session/useCurrentMember';
import type { Study } from '@/sync/local-records';

interface ReportExport {
  state: ExportState;
  sharePdf: (report: StudyReport) => void;
  shareCsv: (kind: CsvKind) => void;
  cancelExport: () => void;
}

export function useReportExport(study: Study): ReportExport {
  const { documents } = useDeviceServices();
  const { displayName } = useCurrentMember();
  const source = useRecordSource();
  const { state, shareDocument, cancelExport } = useDocumentExport();

  function sharePdf(report: StudyReport): void {
    void shareDocument(() =>
      documents.createPdf(
        buildFileName([getStudyCode(study), 'study-report'], 'pdf'),
        buildReportHtml(report, getDocumentOrigin(source.engine, study.id, displayName)),
      ),
    );
  }

  function shareCsv(kind: CsvKind): void {
    void shareDocument((control) =>
      documents.createCsv(
        buildCsvFileName(kind, source.engine, study),
        generateStudyCsv(kind, { source, study, control }),
      ),
    );
  }

  return { state, sharePdf, shareCsv, cancelExport };
}
