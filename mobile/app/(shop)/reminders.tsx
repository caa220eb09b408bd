export { RemindersScreen as default } from '@/src/screens/RemindersScreen';
