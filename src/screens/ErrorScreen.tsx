import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from '@/src/components/appState';
import { Message } from '@/src/components/Message';
import { HeaderRow } from '@/src/components/shell/Header';
import { Title } from '@/src/components/shell/Title';

/** The sound lives outside the screens, so it is all still there after a retry. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { power } = useApp();
  // There is no stop button here. This also ends and keeps a take.
  useEffect(() => power.stop(null), [power]);

  return (
    <>
      <HeaderRow>
        <Title text="Something went wrong" />
      </HeaderRow>
      <Message
        icon="alert"
        text="This screen couldn’t be shown. Your sound, presets and recordings are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </>
  );
}
