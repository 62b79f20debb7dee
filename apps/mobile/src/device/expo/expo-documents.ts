import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '@/device/device-services';

// iOS ignores the HTML's `@page` margin and Android ignores this option, so documents state both.
const PAGE_MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

// Android would otherwise scale a document's text by the phone's font size setting.
const TEXT_ZOOM_PERCENT = 100;

// No form accepts a larger file, so copying one would only delay its refusal.
const MAX_COPY_BYTE_COUNT = 50 * 1024 * 1024;

const IOS_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

function getDocumentRoot(): Directory {
  return new Directory(Paths.cache, 'documents');
}

/** Each document has a directory named for its creation time, so an open mail draft is never overwritten. */
function createDocumentDirectory(): Directory {
  const directory = new Directory(getDocumentRoot(), String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** On Android a picked file's `name` is a provider's id, such as `msf:1042`. Only a copy gets the real name. */
async function copyPickedFile(pickedFile: File): Promise<File> {
  const directory = createDocumentDirectory();
  await pickedFile.copy(directory);
  const [copy] = directory.list();
  if (!(copy instanceof File)) throw new Error(`${directory.uri} has no file after the copy`);
  return copy;
}

export const expoDocuments: DocumentService = {
  async createPdf(fileName, html) {
    const printResult = await printToFileAsync({
      html,
      margins: PAGE_MARGIN_POINTS,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    const file = new File(createDocumentDirectory(), fileName);
    await new File(printResult.uri).move(file);
    return { uri: file.uri, name: fileName, mimeType: 'application/pdf' };
  },

  async createCsv(fileName, chunks) {
    const file = new File(createDocumentDirectory(), fileName);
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
    const { result: pickedFile } = await File.pickFileAsync();
    if (pickedFile === null) return null;
    const file = pickedFile.size > MAX_COPY_BYTE_COUNT ? pickedFile : await copyPickedFile(pickedFile);
    return { name: file.name, byteCount: file.size, content: file };
  },
};
