export { ServicesScreen as default } from '@/src/screens/ServicesScreen';
