import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing, useTheme } from '@/design-system';

type ScannerLayoutProps = {
  /** Fills the window, behind everything else. */
  camera: ReactNode;
  /** Overlays the space above the panel. */
  viewfinder: ReactNode;
  header: ReactNode;
  /** The content of the bottom panel, which stays above the keyboard. */
  panel: ReactNode;
  children: ReactNode;
};

export function ScannerLayout({
  camera,
  viewfinder,
  header,
  panel,
  children,
}: ScannerLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar style="light" />
      {camera}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={styles.fill}>
          {viewfinder}
          <View style={[styles.centered, styles.header]}>{header}</View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
        <View
          style={[
            styles.centered,
            styles.panel,
            { paddingBottom: insets.bottom, backgroundColor: colors.surface },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.panelContent}
          >
            {panel}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  centered: { alignSelf: 'center', width: '100%', maxWidth: sizes.formWidth },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  panelContent: { gap: spacing.md, padding: spacing.lg },
});
