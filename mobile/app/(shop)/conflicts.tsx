export { ConflictsScreen as default } from '@/src/screens/ConflictsScreen';
