export { SerialLogScreen as default } from '@/screens/SerialLogScreen';
