import type { DocumentService } from '@/device/device-services';

import { showDocumentDialog } from './DocumentDialog';

/** A browser cannot print to a file, so a "PDF" here is an object URL of the HTML that a phone would print. */
export const browserDocuments: DocumentService = {
  async createPdf(name, html) {
    const uri = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
    return { uri, name, mimeType: 'application/pdf' };
  },

  async createCsv(name, chunks) {
    const parts: string[] = [];
    for await (const chunk of chunks) parts.push(chunk);
    const uri = URL.createObjectURL(new Blob(parts, { type: 'text/plain;charset=utf-8' }));
    return { uri, name, mimeType: 'text/csv' };
  },

  shareDocument: (file) => showDocumentDialog('Share sheet', file, { File: file.name }),

  // Object URLs are released when the page closes.
  removeDocuments: async () => undefined,

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.item(0) ?? null;
        resolve(file && { name: file.name, byteCount: file.size, content: file });
      });
      input.click();
    }),
};
