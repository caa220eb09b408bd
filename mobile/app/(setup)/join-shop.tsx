export { JoinShopScreen as default } from '@/src/screens/JoinShopScreen';
