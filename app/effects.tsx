export { EffectsScreen as default } from '@/src/screens/EffectsScreen';
