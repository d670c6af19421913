export { ExportSheet as default } from '@/screens/export/export-sheet';
