export { NotSavedScreen as default } from '@/src/screens/NotSavedScreen';
