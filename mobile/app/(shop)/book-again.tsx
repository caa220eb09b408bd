export { BookAgainScreen as default } from '@/src/screens/BookAgainScreen';
