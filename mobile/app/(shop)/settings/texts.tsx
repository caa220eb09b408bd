export { TemplatesScreen as default } from '@/src/screens/TemplatesScreen';
