export { CertificateSheet as default } from '@/screens/certificate/certificate-sheet';
