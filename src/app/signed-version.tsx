export { SignedVersionScreen as default } from '@/screens/document/signed-version-screen';
