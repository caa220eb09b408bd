export { FindingShopScreen as default } from '@/src/screens/FindingShopScreen';
