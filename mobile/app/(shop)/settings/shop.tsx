export { ShopSettingsScreen as default } from '@/src/screens/ShopSettingsScreen';
