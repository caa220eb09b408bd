export { AbsencesScreen as default } from '@/src/screens/AbsencesScreen';
