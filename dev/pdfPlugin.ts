export { createPdfPlugin } from './pdfPlugin.mjs';
