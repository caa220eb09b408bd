export { FinanceScreen as default } from '@/src/screens/FinanceScreen';
