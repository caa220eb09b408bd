export { BookScreen as default } from '@/src/screens/BookScreen';
