import type { DocumentService } from '@/services/documents';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

/** Prints through dev/serve-printer.ts, stores in the browser's cache, and shares by downloading. */
export function createBrowserDocuments(printerUrl: string): DocumentService {
  return {
    async printToPdf(html) {
      const response = await fetch(printerUrl, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`Printer answered with status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
    async shareDocument({ fileName, format, bytes }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: MIME_TYPES[format] }));
      link.download = fileName;
      link.click();
    },
    savePdf: async (userId, fileId, bytes) =>
      (await caches.open(userId)).put(`/${fileId}`, new Response(bytes)),
    async loadPdf(userId, fileId) {
      const response = await caches.match(`/${fileId}`, { cacheName: userId });
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async listPdfIds(userId) {
      const requests = await (await caches.open(userId)).keys();
      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },
    deletePdf: async (userId, fileId) =>
      void (await (await caches.open(userId)).delete(`/${fileId}`)),
    deleteUserDocuments: async (userId) => void (await caches.delete(userId)),
  };
}
