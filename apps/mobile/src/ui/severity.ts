import type { SeverityColors, Theme } from './tokens';
import { useTheme } from './useTheme';

/** A CTCAE grade, or a GVHD grade, stage or score: 0 to 5. Null means missing or struck. */
export type Severity = number | null;

const CHRONIC_SEVERITY_LEVELS = { none: 0, mild: 1, moderate: 2, severe: 3 };

export function getChronicSeverityLevel(severity: keyof typeof CHRONIC_SEVERITY_LEVELS | null): Severity {
  return severity === null ? null : CHRONIC_SEVERITY_LEVELS[severity];
}

export function getSeverityColors(theme: Theme, severity: Severity): SeverityColors {
  const { levels, unknown } = theme.severity;
  return severity === null ? unknown : (levels[severity] ?? unknown);
}

export function useSeverityColors(severity: Severity): SeverityColors {
  return getSeverityColors(useTheme(), severity);
}
