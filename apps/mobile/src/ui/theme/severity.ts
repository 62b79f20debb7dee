import type { SeverityColors, Theme } from './tokens';
import { useTheme } from './useTheme';

/** A CTCAE grade, or a GVHD grade, stage or score: 0 to 5. Null means missing or struck. */
export type Severity = number | null;

export function getSeverityColors(theme: Theme, severity: Severity): SeverityColors {
  const { levels, unknown } = theme.severity;
  return severity === null ? unknown : (levels[severity] ?? unknown);
}

export function useSeverityColors(severity: Severity): SeverityColors {
  return getSeverityColors(useTheme(), severity);
}
