import { randomUUID } from 'node:crypto';

import { ATTRIBUTIONS, canChangeAttribution, canConfirmAttribution, isActive } from '@graftline/clinical';

import type { Role } from '@/api/api-types';
import {
  buildConfirmEdit,
  buildCreateEdit,
  buildDoseChangeEdit,
  buildStrikeEdit,
  buildUpdateEdits,
  type Edit,
  type UpdateFields,
} from '@/sync/edits';
import type { DrugCourse, LocalRecord, PatientChart, RecordTable, Toxicity } from '@/sync/local-records';

import { getTermCode } from '../seed/chart-builder';
import {
  buildCommentEdit,
  buildDrugEdit,
  buildScoreEdit,
  buildToxicityEdit,
} from '../testing/sync/sample-edits';
import type { Random } from './random';
import {
  drawAcuteFields,
  drawChronicFields,
  drawDate,
  drawOnsetDate,
  drawPatientUpdate,
} from './random-values';

const CHILD_TABLES = [
  'toxicities',
  'scoreEntries',
  'comments',
  'acuteAssessments',
  'chronicAssessments',
  'drugCourses',
] as const;

interface Author {
  id: string;
  role: Role;
}

type WeightedAction = [weight: number, buildEdits: () => Edit[]];

/** The edits of one user action on `chart`. No two of them have the same table. */
export function drawChartEdits(random: Random, author: Author, chart: PatientChart): Edit[] {
  const actions = listPatientActions(random, chart);
  const toxicities = chart.toxicities.filter(isActive);
  if (toxicities.length > 0)
    actions.push(...listToxicityActions(random, author, drawRecord(random, toxicities)));
  const drugEntries = chart.drugCourses.filter(isActive);
  if (drugEntries.length > 0) actions.push(...listDrugActions(random, drawRecord(random, drugEntries)));
  for (const table of CHILD_TABLES) {
    const records: LocalRecord[] = chart[table];
    const activeRecords = records.filter(isActive);
    if (activeRecords.length > 0)
      actions.push([2, () => [drawStrike(random, table, drawRecord(random, activeRecords))]]);
  }
  return random.drawWeighted(actions)();
}

/** Favors the oldest record, so that phones often edit the same one. */
export function drawRecord<Element>(random: Random, records: Element[]): Element {
  return random.drawElement(random.drawBoolean(0.6) ? records.slice(0, 1) : records);
}

function drawStrike(random: Random, table: RecordTable, record: LocalRecord): Edit {
  return buildStrikeEdit(table, record, `Reason ${random.drawInteger(1, 1_000_000)}`);
}

function listPatientActions(random: Random, { patient }: PatientChart): WeightedAction[] {
  const { patientId } = patient;
  function buildAdverseEvent(): Edit[] {
    const toxicity = buildToxicityEdit(patient, {
      termCode: getTermCode('Diarrhea'),
      onsetDate: drawOnsetDate(random),
    });
    return [toxicity, buildScoreEdit(toxicity, { assessedOn: drawDate(random) })];
  }
  return [
    [10, buildAdverseEvent],
    [8, () => buildUpdateEdits('patients', patient, drawPatientUpdate(random))],
    [4, () => [buildDrugEdit(patient, { startDate: drawOnsetDate(random) })]],
    [2, () => [buildCreateEdit('acuteAssessments', randomUUID(), drawAcuteFields(random, patientId))]],
    [2, () => [buildCreateEdit('chronicAssessments', randomUUID(), drawChronicFields(random, patientId))]],
    [1, () => [drawStrike(random, 'patients', patient)]],
  ];
}

function listToxicityActions(random: Random, author: Author, toxicity: Toxicity): WeightedAction[] {
  const parent = { patientId: toxicity.patientId, recordId: toxicity.id };
  const buildScore = (grade: number): Edit => buildScoreEdit(parent, { grade, assessedOn: drawDate(random) });
  const buildUpdate = (fields: UpdateFields<'toxicities'>): Edit[] =>
    buildUpdateEdits('toxicities', toxicity, fields);
  return [
    [6, () => [buildScore(random.drawInteger(1, 4))]],
    [1, () => [...buildUpdate({ serious: true, outcome: 'fatal' }), buildScore(5)]],
    [4, () => [buildCommentEdit(parent, `Comment ${random.drawInteger(1, 1000)} <&> 🙂`)]],
    [8, () => buildUpdate({ onsetDate: drawOnsetDate(random), presentAtBaseline: random.drawBoolean() })],
    [5, () => buildUpdate({ resolvedDate: drawDate(random), outcome: 'recovered' })],
    [3, () => buildUpdate({ resolvedDate: null, outcome: 'notRecovered' })],
    [
      canChangeAttribution(author, toxicity) ? 12 : 0,
      () => buildUpdate({ attribution: random.drawElement(ATTRIBUTIONS) }),
    ],
    [canConfirmAttribution(author, toxicity) ? 12 : 0, () => [buildConfirmEdit(toxicity)]],
  ];
}

function listDrugActions(random: Random, entry: DrugCourse): WeightedAction[] {
  const { patientId, courseId, drug, unit, route, frequency, targetTrough, notes } = entry;
  const course = { patientId, courseId, drug, unit, route, frequency, targetTrough, notes, stopDate: null };
  function buildDoseChange(): Edit[] {
    const fields = { ...course, dose: random.drawInteger(1, 40) / 10, startDate: drawDate(random) };
    return [buildDoseChangeEdit(randomUUID(), fields, entry, 'Trough out of range')];
  }
  return [
    [8, buildDoseChange],
    [8, () => buildUpdateEdits('drugCourses', entry, { stopDate: drawDate(random) })],
  ];
}
