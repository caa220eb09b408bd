export { ClientScreen as default } from '@/src/screens/ClientScreen';
