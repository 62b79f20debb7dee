import {
  type CalendarDate,
  FATAL_GRADE,
  formatDateTime,
  isActive,
  isOpenToxicity,
} from '@graftline/clinical';
import { z } from 'zod';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { assertNotStruck } from '@/features/records/forms/assert-not-struck';
import { addFieldErrors } from '@/features/records/schemas/add-field-errors';
import { pastDateSchema } from '@/features/records/schemas/date-schema';
import { createFreeTextSchema, type MrnCheck } from '@/features/records/schemas/free-text-schema';
import { buildUpdateEdits, type Edit } from '@/sync/edits';
import { type ScoreEntry, type Toxicity } from '@/sync/local-records';

import {
  buildChildEntryEdits,
  buildCommentEdit,
  type ChildEntryIds,
  type ChildEntryValues,
  COMMENT_MAX_LENGTH,
  gradeSchema,
} from './child-entries';
import { getCurrentMinute, getFatalFields } from './toxicity-fields';
import { findFatalOrderError, findScoreDateError } from './toxicity-rules';

interface NewGradeInput {
  grade: number | null;
  assessedOn: string | null;
  comment: string;
}

interface NewGradeIds extends ChildEntryIds {
  reportCommentId: string;
}

/** Null when today is unlikely to be meant: the event has resolved, or its scores are being entered again. */
export function getDefaultScoreDate(
  { toxicity, scores }: Pick<AdverseEvent, 'toxicity' | 'scores'>,
  today: CalendarDate,
): CalendarDate | null {
  return isOpenToxicity(toxicity) && scores.some(isActive) ? today : null;
}

/** A struck score can be replaced while its date lies within the event and has no active score. */
export function canReplaceScore(
  { toxicity, scores }: Pick<AdverseEvent, 'toxicity' | 'scores'>,
  { assessedOn }: ScoreEntry,
): boolean {
  const isDateGraded = scores.some((score) => isActive(score) && score.assessedOn === assessedOn);
  return !isDateGraded && findScoreDateError(assessedOn, toxicity) === null;
}

export function createNewGradeSchema(
  { toxicity, scores }: Pick<AdverseEvent, 'toxicity' | 'scores'>,
  mrnCheck: MrnCheck,
): z.ZodType<ChildEntryValues, NewGradeInput> {
  return z
    .object({
      grade: gradeSchema,
      assessedOn: pastDateSchema,
      comment: createFreeTextSchema(COMMENT_MAX_LENGTH, mrnCheck),
    })
    .superRefine((values, context) => {
      addFieldErrors(context, {
        assessedOn: findFatalOrderError(values, scores) ?? findScoreDateError(values.assessedOn, toxicity),
      });
    });
}

export function buildNewGradeEdits(toxicity: Toxicity, ids: NewGradeIds, values: ChildEntryValues): Edit[] {
  assertNotStruck(toxicity, 'adverse event');
  const deathEdits =
    values.grade === FATAL_GRADE ? buildDeathEdits(toxicity, ids.reportCommentId, values.assessedOn) : [];
  return [...deathEdits, ...buildChildEntryEdits(toxicity, ids, values)];
}

/**
 * A death after the event was reported needs a follow-up report, so the reporting period starts again. A toxicity
 * holds the times of one report, and a comment keeps those of the earlier one in the record and the PDF.
 */
function buildDeathEdits(toxicity: Toxicity, reportCommentId: string, deathDate: CalendarDate): Edit[] {
  const { reportedAt } = toxicity;
  const reportingPeriod = reportedAt === null ? {} : { awareAt: getCurrentMinute(), reportedAt: null };
  const fields = { ...getFatalFields(toxicity), ...reportingPeriod, resolvedDate: deathDate };
  const updateEdits = buildUpdateEdits('toxicities', toxicity, fields, 'Grade 5 recorded');
  if (reportedAt === null) return updateEdits;

  const awareTime = formatDateTime(toxicity.awareAt ?? toxicity.createdAt);
  const text = `Earlier report: site aware ${awareTime}, reported ${formatDateTime(reportedAt)}.`;
  return [...updateEdits, buildCommentEdit(toxicity, reportCommentId, text)];
}
