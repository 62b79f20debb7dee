import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  gradeAcuteGvhd,
  listCtcaeTerms,
  scoreChronicGvhd,
  toCalendarDate,
} from '@graftline/clinical';

import type { Schemas } from '@/api/api-types';
import type { PushItem } from '@/sync/protocol/messages';

const TERM_CODES = new Map(listCtcaeTerms().map(({ term, code }) => [term, code]));

const NO_CHRONIC_SIGNS = {
  skin: 0,
  mouth: 0,
  eyes: 0,
  giTract: 0,
  liver: 0,
  lungs: 0,
  jointsFascia: 0,
  genitalTract: 0,
};

export function getPastDate(daysAgo: number): string {
  return addCalendarDays(toCalendarDate(new Date()), -daysAgo);
}

export function getTermCode(termName: string): string {
  const code = TERM_CODES.get(termName);
  if (code === undefined) throw new Error(`"${termName}" is not a CTCAE term`);
  return code;
}

/** Returns the fields that all items share, for an edit made on the morning of `date`, or now if that is earlier. */
function createEnvelope(
  recordId: string,
  version: number,
  date?: string | null,
): Pick<PushItem, 'id' | 'recordId' | 'version' | 'recordedAt'> & { previousValues: null; reason: null } {
  const recordedTime = Math.min(Date.now(), date ? Date.parse(`${date}T09:10`) : Infinity);
  return {
    id: randomUUID(),
    recordId,
    version,
    previousValues: null,
    reason: null,
    recordedAt: new Date(recordedTime).toISOString(),
  };
}

/** Collects the sync items of one patient's chart. Each `add` method returns the new record's id. */
export class ChartBuilder {
  private readonly items: PushItem[] = [];
  private readonly latestDoseByCourseId = new Map<string, Schemas['DrugCoursePayload']>();

  constructor(
    studyId: string,
    fields: Partial<Schemas['PatientPayload']> = {},
    readonly patientId: string = randomUUID(),
  ) {
    const payload = {
      studyId,
      subjectId: 'S-001',
      initials: 'JD',
      mrnEnc: null,
      mrnIndex: null,
      dobEnc: null,
      transplantDate: null,
      offStudyDate: null,
      offStudyReason: null,
      ...fields,
    };
    const enrollmentDate = payload.transplantDate && addCalendarDays(payload.transplantDate, -7);
    this.items.push({
      ...createEnvelope(patientId, 0, enrollmentDate),
      table: 'patients',
      action: 'create',
      payload,
    });
  }

  /** Returns the items added since the last call, so that different members can push parts of one chart. */
  takeItems(): PushItem[] {
    return this.items.splice(0);
  }

  /** Adds a toxicity with its first score. */
  addAdverseEvent(termName: string, grade: number, fields: Partial<Schemas['ToxicityPayload']> = {}): string {
    const payload: Schemas['ToxicityPayload'] = {
      patientId: this.patientId,
      termCode: getTermCode(termName),
      verbatimTerm: null,
      attribution: 'possible',
      serious: false,
      onsetDate: getPastDate(0),
      resolvedDate: null,
      outcome: null,
      actionTaken: null,
      expectedness: null,
      presentAtBaseline: false,
      seriousCriteria: [],
      awareAt: null,
      reportedAt: null,
      ...fields,
    };
    const toxicityId = this.addItem({
      ...createEnvelope(randomUUID(), 0, payload.onsetDate),
      table: 'toxicities',
      action: 'create',
      payload,
    });
    this.addScore(toxicityId, grade, payload.onsetDate);
    return toxicityId;
  }

  addScore(toxicityId: string, grade: number, assessedOn: string): string {
    const payload = { patientId: this.patientId, toxicityId, grade, assessedOn };
    return this.addItem({
      ...createEnvelope(randomUUID(), 0, assessedOn),
      table: 'scoreEntries',
      action: 'create',
      payload,
    });
  }

  addComment(toxicityId: string, text: string): string {
    const payload = { patientId: this.patientId, toxicityId, text };
    return this.addItem({ ...createEnvelope(randomUUID(), 0), table: 'comments', action: 'create', payload });
  }

  resolveAdverseEvent(toxicityId: string, resolvedDate: string): void {
    this.items.push({
      ...createEnvelope(toxicityId, 1, resolvedDate),
      table: 'toxicities',
      action: 'update',
      payload: { resolvedDate, outcome: 'recovered' },
      previousValues: { resolvedDate: null, outcome: null },
    });
  }

  addAcuteAssessment(date: string, fields: Partial<Schemas['AcuteAssessmentPayload']>): string {
    const inputs = {
      criteria: 'seattle' as const,
      skinBsaPct: null,
      hasBullaeOrDesquamation: false,
      bilirubinMgDl: null,
      stoolMlDay: null,
      upperGi: false,
      hasSeverePainOrIleus: false,
      pediatricWeightKg: null,
      ...fields,
    };
    const { skinStage, liverStage, giStage, overallGrade } = gradeAcuteGvhd(inputs);
    if (overallGrade === null) throw new Error('fields has no assessed organ');
    const payload = {
      ...inputs,
      patientId: this.patientId,
      date,
      skinStage,
      liverStage,
      giStage,
      overallGrade,
    };
    return this.addItem({
      ...createEnvelope(randomUUID(), 0, date),
      table: 'acuteAssessments',
      action: 'create',
      payload,
    });
  }

  /** Organs missing from `organScores` score 0. */
  addChronicAssessment(
    date: string,
    organScores: Partial<Schemas['ChronicAssessmentPayload']['scores']>,
    fev1Pct: number | null = null,
  ): string {
    const inputs = { scores: { ...NO_CHRONIC_SIGNS, ...organScores }, fev1Pct, nonGvhdOrgans: [] };
    const { severity } = scoreChronicGvhd(inputs);
    if (severity === null) throw new Error('organScores has no scored organ');
    const payload = { ...inputs, patientId: this.patientId, date, severity };
    return this.addItem({
      ...createEnvelope(randomUUID(), 0, date),
      table: 'chronicAssessments',
      action: 'create',
      payload,
    });
  }

  addDrugCourse(fields: Partial<Schemas['DrugCoursePayload']> = {}): string {
    const payload: Schemas['DrugCoursePayload'] = {
      patientId: this.patientId,
      courseId: randomUUID(),
      drug: 'Tacrolimus',
      dose: 2,
      unit: 'mg',
      route: 'Oral',
      frequency: 'Twice daily',
      startDate: getPastDate(0),
      stopDate: null,
      targetTrough: null,
      notes: null,
      ...fields,
    };
    this.latestDoseByCourseId.set(payload.courseId, payload);
    return this.addItem({
      ...createEnvelope(payload.courseId, 0, payload.startDate),
      table: 'drugCourses',
      action: 'create',
      payload,
    });
  }

  addDoseChange(
    courseId: string,
    dose: number,
    startDate: string,
    reason: string | null = null,
    fields: Partial<Schemas['DrugCoursePayload']> = {},
  ): string {
    const latestDose = this.latestDoseByCourseId.get(courseId);
    if (latestDose === undefined) throw new Error(`courseId ${courseId} is not in this chart`);
    const payload = { ...latestDose, dose, startDate, notes: null, ...fields };
    this.latestDoseByCourseId.set(courseId, payload);
    const previousValues = { dose: latestDose.dose, unit: latestDose.unit };
    return this.addItem({
      ...createEnvelope(randomUUID(), 0, startDate),
      table: 'drugCourses',
      action: 'create',
      payload,
      previousValues,
      reason,
    });
  }

  strikeRecord(table: PushItem['table'], recordId: string, reason: string): void {
    this.items.push({ ...createEnvelope(recordId, 1), table, action: 'strike', payload: {}, reason });
  }

  private addItem(item: PushItem): string {
    this.items.push(item);
    return item.recordId;
  }
}
