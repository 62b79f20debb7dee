import { formatDate, formatDateRange, formatNumber } from '../values';
import { type Dose, type DosePeriod, type Regimen } from './courses';
import { DOSE_UNIT_LABELS } from './vocabulary';

/** `0.5 mg` or `2 mg`: a leading zero and no trailing zeros, because `.5` and `2.0` are misread tenfold. */
export function formatDose({ dose, unit }: Dose): string {
  return `${formatNumber(dose)} ${DOSE_UNIT_LABELS[unit]}`;
}

/** `1.5 mg · Oral · Twice daily` */
export function formatRegimen(regimen: Regimen): string {
  return `${formatDose(regimen)} · ${regimen.route} · ${regimen.frequency}`;
}

/** The dates of a dose, with its state where the dates alone would mislead. */
export function describeDosePeriod({ entry, state, endDate }: DosePeriod): string {
  switch (state) {
    case 'planned':
      return `Planned from ${formatDate(entry.startDate)}`;
    case 'replaced':
      return `${formatDate(entry.startDate)}, changed that day`;
    case 'cancelled':
      return `Due ${formatDate(entry.startDate)}, after the stop date`;
    default:
      return formatDateRange(entry.startDate, endDate);
  }
}
