import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { useDeviceServices } from '@/device/DeviceServicesContext';
import { useSessionStore } from '@/session/SessionContext';

/** On Android, the receiving app may read a file some time after the composer or share sheet has closed. */
export const DOCUMENT_RETENTION_MS = millisecondsInHour;

/** Removes the old documents from the cache at launch, and all of them at sign-out and deactivation. */
export function useDocumentCleanup(): void {
  const { documents, reportCrash } = useDeviceServices();
  const sessionStore = useSessionStore();

  useEffect(() => {
    documents.removeDocuments(DOCUMENT_RETENTION_MS).catch(reportCrash);
    return sessionStore.addEndListener(async (reason) => {
      // A rejection would keep the session store from removing the local copy.
      if (reason !== 'expired') await documents.removeDocuments(0).catch(reportCrash);
    });
  }, [documents, reportCrash, sessionStore]);
}
