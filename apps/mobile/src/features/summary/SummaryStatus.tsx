import type { ReactNode } from 'react';

import type { ExportState } from '@/features/documents/useDocumentExport';
import { Notice } from '@/ui/feedback/Notice';

/** Never says that a mail was sent: Android reports that for a discarded draft too. */
export function SummaryStatus({ state }: { state: ExportState }): ReactNode {
  switch (state.status) {
    case 'idle':
      return null;
    case 'creating':
      return <Notice icon="document" message="Preparing the PDF…" />;
    case 'sharing':
      return <Notice icon="share" message="The PDF was passed to the share sheet." />;
    case 'composing':
      return (
        <Notice
          icon="mail"
          message="Send the draft from your mail app. If it did not open, share the PDF instead."
        />
      );
    case 'failed':
      return <Notice tone="error" message={state.message} />;
  }
}
