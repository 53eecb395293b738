import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/src/theme/palettes';
import { useColors } from '@/src/theme/theme';

const OUTLINES = {
  keys: 'M3.5 5h17v14h-17zM9.2 13v6M14.8 13v6M8.4 5v8H10V5M14 5v8h1.6V5',
  saw: 'M3 17 11 7v10l8-10v10l2-2.5',
  stairs: 'M3.5 19H8v-4.5h4.5V10H17V5.5h3.5',
  grid: 'M4.5 4.5h6v6h-6zM13.5 4.5h6v6h-6zM4.5 13.5h6v6h-6zM13.5 13.5h6v6h-6z',
  ripples:
    'M12 11.9v.2M8.5 8.5a5.5 5.5 0 0 0 0 7M15.5 8.5a5.5 5.5 0 0 1 0 7M5.5 6a9.5 9.5 0 0 0 0 12M18.5 6a9.5 9.5 0 0 1 0 12',
  bookmark: 'M6.5 4h11v16L12 15.8 6.5 20z',
  levels: 'M4 10.5v3M8 7v10M12 4v16M16 8v8M20 10.5v3',
  sliders: 'M3.5 8h17M3.5 16h17M15.5 5v6M8.5 13v6',
  undo: 'M9 5 4.5 9.5 9 14M4.5 9.5H15a5 5 0 0 1 0 10h-4',
  plus: 'M12 6.5v11M6.5 12h11',
  minus: 'M6.5 12h11',
  check: 'm5 12.5 4.5 4.5L19 7.5',
  chevronDown: 'm6.5 9.5 5.5 5.5 5.5-5.5',
  alert: 'M12 3.5a8.5 8.5 0 1 0 0 17 8.5 8.5 0 0 0 0-17zM12 8v4.5M12 15.9v.2',
};

const SOLIDS = {
  play: 'M8 5.5v13l10.5-6.5z',
  pause: 'M7 6h2.5v12H7zM14.5 6H17v12h-2.5z',
  stop: 'M6.5 6.5h11v11h-11z',
  more: 'M5.5 11.2a.8.8 0 1 0 .01 0zM12 11.2a.8.8 0 1 0 .01 0zM18.5 11.2a.8.8 0 1 0 .01 0z',
};

const PATHS = { ...OUTLINES, ...SOLIDS };

export type IconName = keyof typeof PATHS;

type Props = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = 'text', size = 24 }: Props) {
  const ink = useColors()[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PATHS[name]}
        fill={name in SOLIDS ? ink : 'none'}
        stroke={ink}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
