import { type PdfDocument, renderDocument } from '@/services/documents/pdfDocument';

export function renderTestDocument(document: PdfDocument): string {
  return renderDocument(document, { regularUri: 'data:,', boldUri: 'data:,' });
}
