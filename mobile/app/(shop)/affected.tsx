export { AffectedScreen as default } from '@/src/screens/AffectedScreen';
