import { createThemedStyles } from '@/ui/theme/themed-styles';
import { fonts, radius, sizes, spacing } from '@/ui/theme/tokens';

/** The outline and text that text inputs, dropdowns and date fields share. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the outline without moving the text.
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  readOnlyBox: { borderColor: colors.border, backgroundColor: colors.surfaceNested },
  text: { flex: 1, fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  // The taller line would grow the box at the first keystroke, so it has less padding.
  monoText: { fontFamily: fonts.mono, fontSize: 18, paddingVertical: spacing.xs },
  pickerText: { paddingVertical: spacing.sm },
  placeholderText: { color: colors.textSecondary },
  input: {
    alignSelf: 'stretch',
    minWidth: 64,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
