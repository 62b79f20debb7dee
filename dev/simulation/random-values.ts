import type { CreateFields, UpdateFields } from '@/sync/edits';

import type { Random } from './random';

const FUTURE_DATE = '2099-01-01';

/** Its range overlaps that of `drawDate`, so that some edits break a rule on the order of dates. */
export function drawOnsetDate(random: Random): string {
  return `2024-03-${random.drawInteger(10, 16)}`;
}

export function drawDate(random: Random): string {
  return random.drawBoolean(0.04) ? FUTURE_DATE : `2024-03-${random.drawInteger(14, 20)}`;
}

/** There are few, so that phones sometimes enroll the same one. */
export function drawSubjectId(random: Random): string {
  return `S-${random.drawInteger(1, 8)}`;
}

export function drawPatientUpdate(random: Random): UpdateFields<'patients'> {
  // These digits are valid both as base64 and as hex.
  const digits = String(random.drawInteger(1, 1000)).padStart(64, '0');
  return random.drawElement([
    { subjectId: drawSubjectId(random) },
    { initials: random.drawElement(['AB', 'CD', 'ÉF']), transplantDate: drawDate(random) },
    { mrnEnc: digits, mrnIndex: digits },
    { offStudyDate: drawDate(random), offStudyReason: 'Withdrew consent' },
  ]);
}

export function drawAcuteFields(random: Random, patientId: string): CreateFields<'acuteAssessments'> {
  return {
    patientId,
    date: drawDate(random),
    criteria: 'seattle',
    skinBsaPct: random.drawInteger(1, 24),
    hasBullaeOrDesquamation: false,
    bilirubinMgDl: random.drawInteger(1, 199) / 100,
    stoolMlDay: null,
    upperGi: false,
    hasSeverePainOrIleus: false,
    pediatricWeightKg: null,
    skinStage: 1,
    liverStage: 0,
    giStage: null,
    overallGrade: 1,
  };
}

export function drawChronicFields(random: Random, patientId: string): CreateFields<'chronicAssessments'> {
  return {
    patientId,
    date: drawDate(random),
    scores: {
      skin: 1,
      mouth: random.drawInteger(0, 1),
      eyes: 0,
      giTract: 0,
      liver: 0,
      lungs: 0,
      jointsFascia: 0,
      genitalTract: null,
    },
    fev1Pct: random.drawInteger(80, 120),
    nonGvhdOrgans: [],
    severity: 'mild',
  };
}
