export { AttachmentScreen as default } from '@/screens/invoice/attachment-screen';
