export { StartScreen as default } from '@/src/screens/StartScreen';
