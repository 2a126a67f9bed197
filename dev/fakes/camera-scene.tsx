import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, RadialGradient, Rect, Stop } from 'react-native-svg';

/** Alternating widths of bars and gaps. */
const BAR_PATTERN = '6 3 3 8 3 3 8 3 3 6 6 3 3 6 8 3 3 3 6 6 3 8 3 3 6 3 8 6 3 3 6 3 3 6 6';

/** A barcode label on a cardboard box, in place of the camera image. */
export function CameraScene(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.scene]} testID="camera-scene">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="cardboard" cx="50%" cy="42%" r="70%">
            <Stop offset="0" stopColor="#7d6545" />
            <Stop offset="1" stopColor="#17130e" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#cardboard)" />
      </Svg>
      <View style={styles.label}>
        <Svg width={194} height={102}>
          <Rect width={194} height={102} rx={4} fill="#ffffff" />
          <Line
            x1={15}
            x2={179}
            y1={51}
            y2={51}
            stroke="#111111"
            strokeWidth={76}
            strokeDasharray={BAR_PATTERN}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center' },
  label: { position: 'absolute', top: '40%', transform: [{ translateY: -51 }, { rotate: '-3deg' }] },
});
