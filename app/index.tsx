export { PlayScreen as default } from '@/src/screens/play/PlayScreen';
