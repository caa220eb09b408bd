export { CreateShopScreen as default } from '@/src/screens/CreateShopScreen';
