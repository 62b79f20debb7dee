import { CTCAE_VERSION, type CtcaeTerm, getCtcaeDefinitionSource } from '@graftline/clinical';

const NOTATION_NOTES = [
  { notation: ';', note: '“;” means “or”.' },
  {
    notation: 'ADL',
    note: 'ADL: activities of daily living, either instrumental (such as cooking or shopping) or self-care (such as washing, dressing or eating).',
  },
  { notation: 'ULN', note: 'ULN: upper limit of normal.' },
  { notation: 'LLN', note: 'LLN: lower limit of normal.' },
  { notation: 'BSA', note: 'BSA: body surface area.' },
];

/** Names the source of the grade definitions, and explains the notation that those of `term` use. */
export function describeGradeDefinitions(term: CtcaeTerm): string {
  const source = getCtcaeDefinitionSource() === 'summary' ? 'Summary of CTCAE' : 'NCI CTCAE';
  const notes = NOTATION_NOTES.filter(({ notation }) =>
    term.gradeDefs.some((text) => text.includes(notation)),
  );
  return [`${source} ${CTCAE_VERSION} criteria.`, ...notes.map(({ note }) => note)].join(' ');
}
