import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/theme';
import { TONE_COLOR_NAMES, type Tone } from '../theme/tones';

type SpinnerProps = {
  /** Without `label` the spinner is hidden from screen readers. */
  label?: string;
  tone?: Tone;
};

export function Spinner({ label, tone = 'secondary' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} aria-hidden={!label} color={colors[TONE_COLOR_NAMES[tone]]} />;
}
