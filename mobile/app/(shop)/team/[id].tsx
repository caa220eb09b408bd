export { MemberScreen as default } from '@/src/screens/MemberScreen';
