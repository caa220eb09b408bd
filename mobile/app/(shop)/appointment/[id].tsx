export { AppointmentScreen as default } from '@/src/screens/AppointmentScreen';
