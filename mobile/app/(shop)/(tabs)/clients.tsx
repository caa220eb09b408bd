export { ClientsScreen as default } from '@/src/screens/ClientsScreen';
