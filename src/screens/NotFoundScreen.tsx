import { router } from 'expo-router';

import { Message } from '@/src/components/Message';
import { Header } from '@/src/components/shell/Header';

export function NotFoundScreen() {
  return (
    <>
      <Header title="Not found" />
      <Message
        icon="alert"
        text="That link doesn’t lead anywhere in Swaytone."
        action={{ label: 'Go to Play', onPress: () => router.replace('/') }}
      />
    </>
  );
}
