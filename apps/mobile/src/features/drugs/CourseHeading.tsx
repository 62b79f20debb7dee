import { DOSE_UNIT_LABELS, formatNumber } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { formatAdministration } from './course-text';
import { type LocalCourse } from './useCourses';

interface CourseHeadingProps {
  course: LocalCourse;
  titleVariant?: 'row' | 'heading';
}

export function CourseHeading({ course, titleVariant = 'row' }: CourseHeadingProps): ReactNode {
  const { drug, state, displayEntry } = course;
  const isStruck = state === 'struck';

  return (
    <Column>
      <Row isSpread isWrapping>
        <Text variant={titleVariant} isStruck={isStruck}>
          {drug}
        </Text>
        <View style={styles.dose}>
          <Text
            variant="numberLarge"
            color={state === 'current' ? 'text' : 'textSecondary'}
            isStruck={isStruck}
          >
            {formatNumber(displayEntry.dose)}
          </Text>
          <Text variant="meta">{DOSE_UNIT_LABELS[displayEntry.unit]}</Text>
        </View>
      </Row>
      <Text variant="meta">{formatAdministration(displayEntry)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  dose: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
