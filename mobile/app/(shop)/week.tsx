export { WeekScreen as default } from '@/src/screens/WeekScreen';
