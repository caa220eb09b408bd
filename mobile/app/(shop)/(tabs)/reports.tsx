export { ReportsScreen as default } from '@/src/screens/ReportsScreen';
