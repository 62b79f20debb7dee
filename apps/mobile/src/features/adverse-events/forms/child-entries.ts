import { z } from 'zod';

import { buildCreateEdit, type Edit } from '@/sync/edits';
import { type Toxicity } from '@/sync/local-records';

export const COMMENT_MAX_LENGTH = 1000;

export const gradeSchema = z.number().nullable().pipe(z.number('Choose a grade.'));

export interface ChildEntryIds {
  scoreId: string;
  commentId: string;
}

export interface ChildEntryValues {
  grade: number;
  assessedOn: string;
  comment: string | null;
}

/** Returns the edits that add a score, and the comment if there is one, to `toxicity`. */
export function buildChildEntryEdits(
  toxicity: Pick<Toxicity, 'id' | 'patientId'>,
  { scoreId, commentId }: ChildEntryIds,
  { grade, assessedOn, comment }: ChildEntryValues,
): Edit[] {
  const parentIds = { patientId: toxicity.patientId, toxicityId: toxicity.id };
  const edits = [buildCreateEdit('scoreEntries', scoreId, { ...parentIds, grade, assessedOn })];
  if (comment !== null) edits.push(buildCommentEdit(toxicity, commentId, comment));
  return edits;
}

export function buildCommentEdit(
  { id, patientId }: Pick<Toxicity, 'id' | 'patientId'>,
  commentId: string,
  text: string,
): Edit {
  return buildCreateEdit('comments', commentId, { patientId, toxicityId: id, text });
}
