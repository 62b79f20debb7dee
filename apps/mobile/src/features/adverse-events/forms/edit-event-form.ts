import { type CalendarDate, isActive } from '@graftline/clinical';
import { z } from 'zod';

import { addFieldErrors } from '@/features/records/schemas/add-field-errors';
import { createOptionalReasonSchema, type MrnCheck } from '@/features/records/schemas/free-text-schema';
import { buildCreateEdit, buildStrikeEdit, buildUpdateEdits, type Edit } from '@/sync/edits';
import { type ScoreEntry, type Toxicity } from '@/sync/local-records';

import {
  getCurrentMinute,
  normalizeToxicityFields,
  type ToxicityFields,
  toxicityFieldsSchema,
  type ToxicityInput,
} from './toxicity-fields';
import {
  findDeathErrors,
  findOnsetDateError,
  findReportTimeError,
  findResolvedDateError,
} from './toxicity-rules';

interface EditedEvent {
  /** As the form first showed it. */
  toxicity: Toxicity;
  /**
   * The date of its grade 5 when the form opened. A grade 5 pulled since then came with its own awareness
   * time and criteria, which this form's values must not overwrite.
   */
  deathDate: CalendarDate | null;
  /** The current scores, against which the server checks the dates. */
  scores: ScoreEntry[];
}

interface EditEventInput extends ToxicityInput {
  reason: string;
}

export interface EditEventValues extends ToxicityFields {
  reason: string | null;
}

export function getEditEventDefaults(toxicity: Toxicity): EditEventInput {
  return { ...toxicity, awareAt: toxicity.serious ? toxicity.awareAt : getCurrentMinute(), reason: '' };
}

/**
 * Returns the score that must move with the onset to `onsetDate`: the grade at onset, when the onset becomes
 * later. If it would reach another score, nothing moves, because their order decides the latest grade.
 */
export function findMovedScore({ toxicity, scores }: EditedEvent, onsetDate: string): ScoreEntry | undefined {
  const reachedScores = scores.filter((score) => isActive(score) && score.assessedOn <= onsetDate);
  if (onsetDate <= toxicity.onsetDate || reachedScores.length > 1) return undefined;
  return reachedScores.find((score) => score.assessedOn === toxicity.onsetDate);
}

export function createEditEventSchema(
  event: EditedEvent,
  mrnCheck: MrnCheck,
): z.ZodType<EditEventValues, EditEventInput> {
  const isFatal = event.deathDate !== null;
  // A fatal event's resolved date is hidden, so the user could not correct an error in it.
  const resolvedDateSchema = isFatal ? z.string().nullable() : toxicityFieldsSchema.shape.resolvedDate;

  return toxicityFieldsSchema
    .extend({ resolvedDate: resolvedDateSchema, reason: createOptionalReasonSchema(mrnCheck) })
    .superRefine((values, context) => {
      const fields = normalizeToxicityFields(values, isFatal);
      const movedScore = findMovedScore(event, fields.onsetDate);
      const unmovedScores = event.scores.filter((score) => score !== movedScore);
      addFieldErrors(context, {
        onsetDate: findOnsetDateError(fields.onsetDate, unmovedScores),
        resolvedDate: isFatal ? null : findResolvedDateError(fields, unmovedScores),
        reportedAt: findReportTimeError(fields),
        ...findDeathErrors(fields, isFatal),
      });
    });
}

/** A fatal event ends on the date of its grade 5 score, which a later onset moves. */
function getResolvedDate(
  { deathDate }: EditedEvent,
  { onsetDate, resolvedDate }: ToxicityFields,
): CalendarDate | null {
  if (deathDate === null) return resolvedDate;
  return deathDate < onsetDate ? onsetDate : deathDate;
}

/** `movedScoreId` is the id of the replacement, should a score move with the onset. */
export function buildEditEventEdits(
  event: EditedEvent,
  movedScoreId: string,
  { reason, ...enteredFields }: EditEventValues,
): Edit[] {
  const resolvedDate = getResolvedDate(event, enteredFields);
  const fields = normalizeToxicityFields({ ...enteredFields, resolvedDate }, event.deathDate !== null);
  const updateEdits = buildUpdateEdits('toxicities', event.toxicity, fields, reason);
  const movedScore = findMovedScore(event, fields.onsetDate);
  if (movedScore === undefined) return updateEdits;

  // The replacement goes first, so the grade survives a rejected update. The server refuses the later onset
  // until the old score is struck.
  const { patientId, toxicityId, grade } = movedScore;
  return [
    buildCreateEdit('scoreEntries', movedScoreId, {
      patientId,
      toxicityId,
      grade,
      assessedOn: fields.onsetDate,
    }),
    buildStrikeEdit('scoreEntries', movedScore, 'Onset date corrected'),
    ...updateEdits,
  ];
}
