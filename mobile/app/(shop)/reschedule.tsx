export { RescheduleScreen as default } from '@/src/screens/RescheduleScreen';
