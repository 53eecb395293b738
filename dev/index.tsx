import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createRoot } from '@/src/Root';

import { createWorkletOutput } from './audio/workletOutput';
import { browserExchange } from './devices/browserExchange';
import { browserFiles } from './devices/browserFiles';
import { browserPlayer } from './devices/browserPlayer';
import { browserSystem } from './devices/browserSystem';
import { previewMotion } from './devices/previewMotion';
import { PreviewFrame } from './preview/PreviewFrame';

const Root = createRoot({
  output: createWorkletOutput(),
  motion: previewMotion,
  files: browserFiles,
  keyValue: AsyncStorage,
  exchange: browserExchange,
  player: browserPlayer,
  system: browserSystem,
});

registerRootComponent(() => (
  <PreviewFrame>
    <Root />
  </PreviewFrame>
));
