export { TeamScreen as default } from '@/src/screens/TeamScreen';
