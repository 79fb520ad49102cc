export { ControlScreen as default } from '@/screens/ControlScreen';
