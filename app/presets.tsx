export { PresetsScreen as default } from '@/src/screens/presets/PresetsScreen';
