import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { type DocumentService, PAGE_MARGIN_POINTS } from './documents';

const PAGE_SIZE_POINTS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
const SHARE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const expoDocuments: DocumentService = {
  async printToPdf(html, paperSize) {
    const margin = PAGE_MARGIN_POINTS;
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_SIZE_POINTS[paperSize],
      // Only iOS reads `margins`. Android reads the document's `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    });
    const printedFile = new File(uri);
    const bytes = await printedFile.bytes();
    printedFile.delete();
    return bytes;
  },

  async shareDocument({ fileName, format, bytes }) {
    const file = new File(getShareDirectory(), fileName);
    writeFile(file, bytes);
    await shareAsync(file.uri, SHARE_OPTIONS[format]);
  },

  savePdf: async (userId, fileId, bytes) => writeFile(getPdfFile(userId, fileId), bytes),

  async loadPdf(userId, fileId) {
    const file = getPdfFile(userId, fileId);
    return file.exists ? file.bytes() : null;
  },

  async listPdfIds(userId) {
    const directory = getPdfDirectory(userId);
    return directory.exists ? directory.list().map(({ name }) => name.replace(/\.pdf$/, '')) : [];
  },

  deletePdf: async (userId, fileId) => deleteIfExists(getPdfFile(userId, fileId)),

  async deleteUserDocuments(userId) {
    deleteIfExists(getPdfDirectory(userId));
    deleteIfExists(getShareDirectory());
  },
};

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'share');
}

/** A PDF may be the only copy until it is uploaded, so it is not kept in the evictable cache. */
function getPdfDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'exports', userId);
}

function getPdfFile(userId: string, fileId: string): File {
  return new File(getPdfDirectory(userId), `${fileId}.pdf`);
}

function writeFile(file: File, bytes: Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
