import type { DocumentService } from '@/services/documents';

/** "Prints" a PDF header followed by the HTML, and keeps files in memory. */
export function createFakeDocuments(): DocumentService {
  const filesByUserId = new Map<string, Map<string, Uint8Array<ArrayBuffer>>>();
  function getFiles(userId: string) {
    if (!filesByUserId.has(userId)) filesByUserId.set(userId, new Map());
    return filesByUserId.get(userId)!;
  }
  return {
    printToPdf: jest.fn(async (html) => new TextEncoder().encode(`%PDF-1.4 ${html}`)),
    shareDocument: jest.fn(async () => undefined),
    savePdf: async (userId, fileId, bytes) => void getFiles(userId).set(fileId, bytes),
    loadPdf: async (userId, fileId) => getFiles(userId).get(fileId) ?? null,
    listPdfIds: async (userId) => [...getFiles(userId).keys()],
    deletePdf: async (userId, fileId) => void getFiles(userId).delete(fileId),
    deleteUserDocuments: async (userId) => void filesByUserId.delete(userId),
  };
}
