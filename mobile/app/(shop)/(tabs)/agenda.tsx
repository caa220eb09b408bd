export { AgendaScreen as default } from '@/src/screens/AgendaScreen';
