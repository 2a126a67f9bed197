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
      <Rect width="100" height="100" rx="26" fill={`url(#${gradientId})`} />
      <Path d="M60 31h14.5M53 53h13.5" stroke="#f0a35e" strokeWidth="6.5" strokeLinecap="round" />
      <Path
        d="M34 78V45a14 14 0 0 1 14-14h14M34 67a14 14 0 0 1 14-14h7"
        fill="none"
        stroke="#ffffff"
        strokeWidth="12"
      />
    </Svg>
  );
}
