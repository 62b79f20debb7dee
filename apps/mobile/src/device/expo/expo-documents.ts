import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '../device-services';

// iOS ignores the HTML's `@page` margin and Android ignores this option, so documents state both.
const PAGE_MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

const IOS_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

function getDocumentRoot(): Directory {
  return new Directory(Paths.cache, 'documents');
}

/** Each document has a directory named for its creation time, so an open mail draft is never overwritten. */
function reserveFile(fileName: string): File {
  const directory = new Directory(getDocumentRoot(), String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

export const expoDocuments: DocumentService = {
  async createPdf(fileName, html) {
    const printed = await printToFileAsync({ html, margins: PAGE_MARGIN_POINTS });
    const file = reserveFile(fileName);
    await new File(printed.uri).move(file);
    return { uri: file.uri, name: fileName, mimeType: 'application/pdf' };
  },

  async createCsv(fileName, chunks) {
    const file = reserveFile(fileName);
    file.create();
    for await (const chunk of chunks) file.write(chunk, { append: true });
    return { uri: file.uri, name: fileName, mimeType: 'text/csv' };
  },

  shareDocument: ({ uri, name, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType], dialogTitle: name }),

  async removeDocuments(minimumAgeMs) {
    const root = getDocumentRoot();
    if (!root.exists) return;
    for (const directory of root.list()) {
      // The absolute value also removes documents made before the clock was set back.
      if (Math.abs(Date.now() - Number(directory.name)) >= minimumAgeMs) directory.delete();
    }
  },

  async pickFile() {
    const { result: file } = await File.pickFileAsync();
    return file && { name: file.name, byteCount: file.size, content: file };
  },
};
