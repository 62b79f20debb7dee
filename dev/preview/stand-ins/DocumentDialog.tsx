import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { DocumentFile } from '@/device/device-services';

interface DocumentDialogProps {
  title: string;
  file: DocumentFile;
  fields: Record<string, string>;
  onClose(): void;
}

function DocumentDialog({ title, file, fields, onClose }: DocumentDialogProps): ReactElement {
  return (
    <div
      role="dialog"
      aria-label={title}
      style={{
        position: 'fixed',
        inset: 0,
        zIndex: 100_000,
        display: 'flex',
        flexDirection: 'column',
        gap: 8,
        padding: 16,
        font: '14px system-ui',
        color: '#111111',
        background: '#EEEEEE',
      }}
    >
      <div style={{ display: 'flex', alignItems: 'center', justifyContent: 'space-between' }}>
        <strong>{title} (preview stand-in)</strong>
        <button onClick={onClose} style={{ padding: '8px 16px' }}>
          Close
        </button>
      </div>
      {Object.entries(fields).map(([label, value]) => (
        <div key={label}>
          <strong>{label}: </strong>
          <output aria-label={label}>{value}</output>
        </div>
      ))}
      {/* At half size, the frame is about as wide as a printed page. */}
      <iframe
        title="Document"
        src={file.uri}
        style={{ flex: 1, zoom: 0.5, padding: 16, border: 0, background: '#FFFFFF' }}
      />
    </div>
  );
}

/** Stands in for the system's mail composer and share sheet. Resolves when the dialog is closed. */
export function showDocumentDialog(
  title: string,
  file: DocumentFile,
  fields: Record<string, string>,
): Promise<void> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise((resolve) => {
    function closeDialog(): void {
      root.unmount();
      container.remove();
      resolve();
    }
    root.render(<DocumentDialog title={title} file={file} fields={fields} onClose={closeDialog} />);
  });
}
