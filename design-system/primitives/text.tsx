import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { TONE_COLOR_NAMES, type Tone } from '../theme/tones';
import { FONT_FAMILIES, typography, type FontWeight, type TextVariant } from '../theme/typography';

type TextProps = Omit<NativeTextProps, 'style'> & {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Text wraps inside a `Row` by default. 1 fills the row; 0 keeps its full width, as an amount must. */
  flex?: 0 | 1;
  isMonospace?: boolean;
  isStruckThrough?: boolean;
};

const ROOT_DEFAULTS: TextProps = { variant: 'body', tone: 'default' };

const IsInsideTextContext = createContext(false);

/** A `Text` inside another inherits every property that it does not set. */
export function Text({
  variant,
  weight,
  tone,
  align,
  flex,
  isMonospace,
  isStruckThrough,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaults = use(IsInsideTextContext) ? {} : ROOT_DEFAULTS;
  const resolvedVariant = variant ?? defaults.variant;
  const resolvedTone = tone ?? defaults.tone;
  const typeStyle = resolvedVariant && typography[resolvedVariant];
  const resolvedWeight = weight ?? typeStyle?.weight;

  return (
    <NativeText
      maxFontSizeMultiplier={typeStyle?.maxScale}
      {...textProps}
      style={[
        styles.text,
        typeStyle && { fontSize: typeStyle.fontSize, lineHeight: typeStyle.lineHeight },
        resolvedWeight && { fontFamily: FONT_FAMILIES[resolvedWeight] },
        resolvedTone && { color: colors[TONE_COLOR_NAMES[resolvedTone]] },
        align && { textAlign: align },
        flex === 0 && styles.fixed,
        flex === 1 && styles.fill,
        isMonospace && styles.monospace,
        isStruckThrough && styles.struckThrough,
      ]}
    >
      <IsInsideTextContext value>{children}</IsInsideTextContext>
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  fixed: { flexShrink: 0 },
  fill: { flex: 1 },
  monospace: { fontFamily: FONT_FAMILIES.monospace },
  struckThrough: { textDecorationLine: 'line-through' },
});
