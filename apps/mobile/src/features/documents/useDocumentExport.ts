import { useEffect, useRef, useState } from 'react';

import { ApiError, ConnectionError } from '@/api/api-errors';
import { describeError } from '@/api/error-messages';
import type { DocumentFile, MailDraft } from '@/device/device-services';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';

import type { TaskControl } from './map-in-batches';
import { DOCUMENT_RETENTION_MS } from './useDocumentCleanup';

type CreateDocument = (control: TaskControl) => Promise<DocumentFile>;

export type ExportState =
  | { status: 'idle' | 'sharing' | 'composing' }
  | { status: 'creating'; progress: number }
  | { status: 'failed'; message: string };

interface DocumentExport {
  state: ExportState;
  shareDocument: (createDocument: CreateDocument) => Promise<void>;
  mailDocument: (createDocument: CreateDocument, draft: Omit<MailDraft, 'attachment'>) => Promise<void>;
  cancelExport: () => void;
}

/** The audit trail is the only content that comes from the server. */
function describeCreationError(error: unknown): string {
  if (error instanceof ConnectionError)
    return 'The audit trail needs a connection. Reconnect, then try again.';
  if (error instanceof ApiError) return describeError(error);
  return 'Could not make the file. Check that the phone has free storage, then try again.';
}

/**
 * Creates one document at a time and hands it to the share sheet or the mail composer. Neither is awaited,
 * since it may never report back. A new export, or leaving the screen, cancels the one in progress.
 */
export function useDocumentExport(): DocumentExport {
  const { documents, mailComposer } = useDeviceServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  useAnnouncement(state.status === 'failed' ? state.message : null);

  const showFailure = (message: string): void => setState({ status: 'failed', message });

  function cancelExport(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  /** Resolves to null after a failure or a cancellation. */
  async function prepareDocument(createDocument: CreateDocument): Promise<DocumentFile | null> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function reportProgress(progress: number): void {
      if (!signal.aborted) setState({ status: 'creating', progress });
    }

    try {
      reportProgress(0);
      await documents.removeDocuments(DOCUMENT_RETENTION_MS);
      const file = await createDocument({ signal, reportProgress });
      return signal.aborted ? null : file;
    } catch (error) {
      if (!signal.aborted) showFailure(describeCreationError(error));
      return null;
    }
  }

  async function shareDocument(createDocument: CreateDocument): Promise<void> {
    const file = await prepareDocument(createDocument);
    if (file === null) return;
    setState({ status: 'sharing' });
    documents.shareDocument(file).catch(() => showFailure('Could not share the file. Try again.'));
  }

  async function mailDocument(
    createDocument: CreateDocument,
    draft: Omit<MailDraft, 'attachment'>,
  ): Promise<void> {
    const attachment = await prepareDocument(createDocument);
    if (attachment === null) return;
    setState({ status: 'composing' });
    mailComposer
      .openDraft({ ...draft, attachment })
      .catch(() => showFailure('The mail app reported a problem. Share the PDF instead.'));
  }

  return { state, shareDocument, mailDocument, cancelExport };
}
