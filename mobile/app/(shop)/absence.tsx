export { AbsenceScreen as default } from '@/src/screens/AbsenceScreen';
