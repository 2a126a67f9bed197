import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

const DEFAULT_SIZE = 68;

/** The drawing of `assets/images/icon.svg`, with rounded corners. */
export function BrandMark({ size = DEFAULT_SIZE }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#2a5ce8" />
          <Stop offset="1" stopColor="#12287a" />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" rx="24" fill={`url(#${gradientId})`} />
      <Path d="M60 30h13M52 52h12" stroke="#f0a35e" strokeWidth="6.5" strokeLinecap="round" />
      <Path
        d="M26 72V40a16.5 16.5 0 0 1 16.5-16.5H62v13H42.5A3.5 3.5 0 0 0 39 40v5.5H54v13H39V72a6.5 6.5 0 0 1-13 0z"
        fill="#ffffff"
      />
    </Svg>
  );
}
