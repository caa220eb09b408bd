export { PaymentScreen as default } from '@/src/screens/PaymentScreen';
