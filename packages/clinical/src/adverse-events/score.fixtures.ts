import { type GradedScore } from './grades';

export function buildScore(grade: number, assessedOn: string): GradedScore {
  return { grade, assessedOn, status: 'active', createdSequence: 1 };
}

export function buildStruckScore(grade: number, assessedOn: string): GradedScore {
  return { ...buildScore(grade, assessedOn), status: 'struck' };
}
