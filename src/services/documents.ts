export type PaperSize = 'A4' | 'Letter';

export const PAGE_MARGIN_POINTS = 36;

export interface SharedDocument {
  fileName: string;
  format: 'pdf' | 'csv';
  bytes: Uint8Array<ArrayBuffer>;
}

/** Prints, stores and shares exported documents. Stored PDFs are private to `userId`. */
export interface DocumentService {
  printToPdf(html: string, paperSize: PaperSize): Promise<Uint8Array<ArrayBuffer>>;
  /** Opens the share sheet. Resolves when it closes, also if the driver cancels. */
  shareDocument(document: SharedDocument): Promise<void>;
  savePdf(userId: string, fileId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  loadPdf(userId: string, fileId: string): Promise<Uint8Array<ArrayBuffer> | null>;
  listPdfIds(userId: string): Promise<string[]>;
  deletePdf(userId: string, fileId: string): Promise<void>;
  /** Deletes the user's PDFs and every copy that was made for sharing. */
  deleteUserDocuments(userId: string): Promise<void>;
}
