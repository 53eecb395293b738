export { SynthScreen as default } from '@/src/screens/SynthScreen';
