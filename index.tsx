import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { accelerometerSource } from '@/src/device/accelerometerSource';
import { documentFiles } from '@/src/device/documentFiles';
import { createNativeOutput } from '@/src/device/nativeOutput';
import { phoneSystem } from '@/src/device/phoneSystem';
import { createSystemExchange } from '@/src/device/systemExchange';
import { systemPlayer } from '@/src/device/systemPlayer';
import { createRoot } from '@/src/Root';

registerRootComponent(
  createRoot({
    output: createNativeOutput(),
    motion: accelerometerSource,
    files: documentFiles,
    keyValue: AsyncStorage,
    exchange: createSystemExchange(),
    player: systemPlayer,
    system: phoneSystem,
  }),
);
