export { ArpScreen as default } from '@/src/screens/arp/ArpScreen';
