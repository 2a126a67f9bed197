export const lightColors = {
  background: '#f7f6f3',
  surface: '#ffffff',
  surfaceVariant: '#eeece7',
  text: '#191a1d',
  textSecondary: '#63646a',
  border: '#e3e1db',
  controlTrack: '#d3d1ca',
  accent: '#1f4fd8',
  onAccent: '#ffffff',
  accentTint: '#eaf0ff',
  success: '#0b7140',
  successTint: '#e6f6ec',
  warning: '#96500a',
  warningTint: '#fff4df',
  error: '#b3261e',
  errorTint: '#fdeceb',
  imageTile: '#f3f2ee',
  inverseSurface: '#191a1d',
  /** Text on `inverseSurface`, `overlay` and images, which are dark in both schemes. */
  onDark: '#ffffff',
  overlay: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0e0f12',
  surface: '#191a1f',
  surfaceVariant: '#24262c',
  text: '#f0efec',
  textSecondary: '#a0a2aa',
  border: '#2d2f36',
  controlTrack: '#474952',
  accent: '#8aabff',
  onAccent: '#0b1533',
  accentTint: '#18244a',
  success: '#5fd694',
  successTint: '#0f2c1c',
  warning: '#f5b85a',
  warningTint: '#33240c',
  error: '#ff8a80',
  errorTint: '#3a1512',
  imageTile: '#e6e5e0',
  inverseSurface: '#33353d',
  onDark: '#ffffff',
  overlay: 'rgba(0, 0, 0, 0.65)',
};
