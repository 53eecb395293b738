export { ErrorScreen as ErrorBoundary } from '@/src/screens/ErrorScreen';
export { TabsLayout as default } from '@/src/screens/TabsLayout';
