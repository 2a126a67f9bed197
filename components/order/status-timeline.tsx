import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, radii, Row, spacing, Text, useTheme } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import { listStatusSteps, type StatusStep } from '@/lib/order/status-steps';

const MARKER_SIZE = 20;

export function StatusTimeline({ order }: { order: Schemas['Order'] }): ReactNode {
  const { colors } = useTheme();
  const { t, formatDateTime } = useI18n();
  const steps = listStatusSteps(order);

  /** Returns the color of the line that leads to `step`. */
  function getLineColor(step: StatusStep | undefined): string {
    if (!step || step === steps[0]) return 'transparent';
    return step.changedAt ? colors.success : colors.border;
  }

  return (
    <Card padding="sm" gap="none">
      {steps.map((step, index) => {
        const label = t.order.statuses[step.status];
        return (
          <View
            key={step.status}
            accessible
            aria-label={step.changedAt ? undefined : t.order.upcomingStatus(label)}
            style={styles.step}
          >
            <View style={styles.track}>
              <View style={[styles.line, { backgroundColor: getLineColor(step) }]} />
              <StepMarker step={step} />
              <View style={[styles.line, { backgroundColor: getLineColor(steps[index + 1]) }]} />
            </View>
            <Row flex={1} justify="between" gap="xs" paddingVertical="sm" wrap>
              <Text
                weight={step.status === order.status ? 'semibold' : 'regular'}
                tone={step.changedAt ? 'default' : 'secondary'}
              >
                {label}
              </Text>
              {step.changedAt && (
                <Text variant="caption" tone="secondary">
                  {formatDateTime(step.changedAt)}
                </Text>
              )}
            </Row>
          </View>
        );
      })}
    </Card>
  );
}

function StepMarker({ step }: { step: StatusStep }): ReactNode {
  const { colors } = useTheme();
  const isCancellation = step.status === 'cancelled';

  if (!step.changedAt)
    return <View style={[styles.marker, styles.upcomingMarker, { borderColor: colors.textSecondary }]} />;
  return (
    <View style={[styles.marker, { backgroundColor: isCancellation ? colors.error : colors.success }]}>
      <Icon name={isCancellation ? 'close' : 'checkmark-sharp'} size="xs" tone="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.sm },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
  },
  upcomingMarker: { borderWidth: 1.5 },
});
