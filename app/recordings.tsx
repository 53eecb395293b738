export { RecordingsScreen as default } from '@/src/screens/recordings/RecordingsScreen';
