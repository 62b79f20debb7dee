import { groupBy } from '../values';
import catalog from './ctcae-5.0.json';

export type CtcaeGrade = 1 | 2 | 3 | 4 | 5;

export interface CtcaeTerm {
  code: string;
  term: string;
  socClass: string;
  /** The criteria of grades 1 to 5. An empty string marks a grade that the term does not define. */
  gradeDefs: readonly string[];
}

export interface CtcaeOrganClass {
  name: string;
  terms: readonly CtcaeTerm[];
}

export const CTCAE_VERSION = '5.0';
export const CTCAE_GRADES: readonly CtcaeGrade[] = [1, 2, 3, 4, 5];

const COMMON_TRANSPLANT_TERM_NAMES = [
  'Nausea',
  'Fatigue',
  'Diarrhea',
  'Mucositis oral',
  'Anemia',
  'Platelet count decreased',
  'Neutrophil count decreased',
  'Febrile neutropenia',
  'Vomiting',
  'Fever',
  'Hypomagnesemia',
  'Rash maculo-papular',
];

let termsByCode: Map<string, CtcaeTerm> | undefined;

export function listCtcaeTerms(): readonly CtcaeTerm[] {
  return catalog.terms;
}

/** Takes the study's `version` because one code has different thresholds in different CTCAE versions. */
export function findCtcaeTerm(version: string, code: string): CtcaeTerm | undefined {
  if (version !== CTCAE_VERSION) return undefined;
  termsByCode ??= new Map(catalog.terms.map((term) => [term.code, term]));
  return termsByCode.get(code);
}

export function getDefinedGrades(term: CtcaeTerm): CtcaeGrade[] {
  return CTCAE_GRADES.filter((grade) => term.gradeDefs[grade - 1]);
}

export function requiresVerbatimTerm(term: CtcaeTerm): boolean {
  return term.term.endsWith('Other, specify');
}

/** Returns `nci` once `npm run ctcae:import` has replaced the summaries with the official wording. */
export function getCtcaeDefinitionSource(): 'summary' | 'nci' {
  return catalog.definitionSource === 'nci' ? 'nci' : 'summary';
}

/** Lists the organ classes in catalog (alphabetical) order, each with its "Other, specify" term last. */
export function listCtcaeOrganClasses(): readonly CtcaeOrganClass[] {
  const termsByOrganClass = groupBy(catalog.terms, (term) => term.socClass);
  return [...termsByOrganClass].map(([name, terms]) => {
    const specificTerms = terms.filter((term) => !requiresVerbatimTerm(term));
    return { name, terms: [...specificTerms, ...terms.filter(requiresVerbatimTerm)] };
  });
}

/** Lists the terms to offer at a site that has recorded no adverse events yet. */
export function listCommonTransplantTerms(): CtcaeTerm[] {
  return COMMON_TRANSPLANT_TERM_NAMES.flatMap((name) => catalog.terms.filter((term) => term.term === name));
}
