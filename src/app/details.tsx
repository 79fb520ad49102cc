export { DetailsScreen as default } from '@/screens/DetailsScreen';
