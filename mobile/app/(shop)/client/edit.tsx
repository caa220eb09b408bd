export { ClientFormScreen as default } from '@/src/screens/ClientFormScreen';
