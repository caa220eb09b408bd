export { TextsScreen as default } from '@/src/screens/TextsScreen';
