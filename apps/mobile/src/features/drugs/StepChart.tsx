import { type Course, type DoseStep, listDoseSteps, toCalendarDate } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/ui/Column';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { spacing } from '@/ui/theme/tokens';
import { useNow } from '@/ui/useNow';

interface StepProps {
  step: DoseStep;
  previousStep: DoseStep | undefined;
  chartHeight: number;
}

const LINE_WIDTH = 2;

/** The amount per day over a course. Screen readers skip it, since the dose entries say the same. */
export function StepChart({ course, height }: { course: Course; height: number }): ReactNode {
  const styles = useStyles();
  const steps = listDoseSteps(course, toCalendarDate(useNow()));
  if (steps.length === 0) return null;

  return (
    <Column gap={spacing.xs}>
      <View aria-hidden style={[styles.chart, { height }]}>
        {steps.map((step, index) => (
          <Step key={index} step={step} previousStep={steps[index - 1]} chartHeight={height} />
        ))}
      </View>
      {steps.some((step) => step.height === null) && (
        <Text variant="caption">Dashed: not to scale, as the unit or frequency differs.</Text>
      )}
    </Column>
  );
}

function Step({ step, previousStep, chartHeight }: StepProps): ReactNode {
  const styles = useStyles();
  if (step.height === null) return <View style={[styles.unscaledStep, { flex: step.dayCount }]} />;

  const toPoints = (fraction: number): number => LINE_WIDTH + fraction * (chartHeight - LINE_WIDTH);
  const height = toPoints(step.height);
  const previousHeight = toPoints(previousStep?.height ?? step.height);
  const connectorFrame = {
    bottom: Math.min(height, previousHeight) - LINE_WIDTH,
    height: Math.abs(height - previousHeight) + LINE_WIDTH,
  };

  return (
    <View style={[styles.step, step.isPlanned && styles.plannedStep, { flex: step.dayCount }]}>
      <View style={[styles.area, { height }]} />
      <View style={[styles.connector, connectorFrame]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', overflow: 'hidden' },
  step: { justifyContent: 'flex-end', minWidth: LINE_WIDTH },
  plannedStep: { opacity: 0.4 },
  unscaledStep: {
    minWidth: LINE_WIDTH,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  area: { borderTopWidth: LINE_WIDTH, borderTopColor: colors.primary, backgroundColor: colors.primarySubtle },
  connector: { position: 'absolute', left: 0, width: LINE_WIDTH, backgroundColor: colors.primary },
}));
