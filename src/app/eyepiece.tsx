export { EyepieceScreen as default } from '@/screens/EyepieceScreen';
