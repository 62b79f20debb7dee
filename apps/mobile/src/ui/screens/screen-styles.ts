import { StyleSheet } from 'react-native';

import { spacing } from '@/ui/theme/tokens';

// Adjacent blocks each bring half of the gap between them.
const HALF_GAP = spacing.md / 2;

export const screenStyles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: HALF_GAP },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: HALF_GAP, paddingBottom: 40 },
  stack: { gap: spacing.md },
});
