import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { useDeviceServices } from '@/device/DeviceServicesContext';

/** On Android, the receiving app may read a file some time after the composer or share sheet has closed. */
export const DOCUMENT_RETENTION_MS = millisecondsInHour;

/** Removes the old documents from the cache at launch. */
export function useDocumentCleanup(): void {
  const { documents, reportCrash } = useDeviceServices();

  useEffect(() => {
    documents.removeDocuments(DOCUMENT_RETENTION_MS).catch(reportCrash);
  }, [documents, reportCrash]);
}
