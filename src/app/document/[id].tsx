export { DocumentScreen as default } from '@/screens/document/document-screen';
