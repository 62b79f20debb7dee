/** Generic names, most used first, each with its abbreviations, other spellings and brand names. */
const ALIASES_BY_DRUG: Record<string, string[]> = {
  Tacrolimus: ['FK506', 'Prograf'],
  Cyclosporine: ['CsA', 'Ciclosporin', 'Neoral', 'Sandimmune'],
  Prednisone: [],
  Methylprednisolone: ['Solu-Medrol'],
  'Mycophenolate mofetil': ['MMF', 'CellCept'],
  Sirolimus: ['Rapamycin', 'Rapamune'],
  Methotrexate: ['MTX'],
  Cyclophosphamide: ['PTCy', 'Cytoxan'],
  Ruxolitinib: ['Jakafi', 'Jakavi'],
  Prednisolone: [],
  'Antithymocyte globulin (rabbit)': ['ATG', 'Thymoglobulin'],
  'Antithymocyte globulin (equine)': ['ATG', 'Atgam'],
  'Mycophenolate sodium': ['Myfortic'],
  Abatacept: ['Orencia'],
  Alemtuzumab: ['Campath'],
  Axatilimab: ['Niktimvo'],
  Basiliximab: ['Simulect'],
  Beclomethasone: ['Beclometasone'],
  Belumosudil: ['Rezurock'],
  Budesonide: ['Entocort'],
  Dexamethasone: [],
  Etanercept: ['Enbrel'],
  Everolimus: [],
  Hydrocortisone: [],
  Ibrutinib: ['Imbruvica'],
  Infliximab: ['Remicade'],
  Rituximab: ['Rituxan'],
  Tocilizumab: ['Actemra'],
  Vedolizumab: ['Entyvio'],
};

const MAX_SUGGESTION_COUNT = 6;

/**
 * Returns the generic names that have a word or an alias that starts with `text`. Blank text gives the most
 * used drugs, and a complete name gives none.
 */
export function suggestDrugNames(text: string): string[] {
  if (Object.keys(ALIASES_BY_DRUG).includes(text.trim())) return [];
  const query = normalizeWords(text);
  return Object.entries(ALIASES_BY_DRUG)
    .filter(([drug, aliases]) => [drug, ...aliases].some((name) => normalizeWords(name).includes(query)))
    .map(([drug]) => drug)
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function isSameDrugName(firstName: string, secondName: string): boolean {
  return normalizeWords(firstName) === normalizeWords(secondName);
}

/** Puts one space before every word, so that a substring match starts at a word boundary. */
function normalizeWords(text: string): string {
  return ` ${text
    .toLowerCase()
    .replace(/[\s()-]+/g, ' ')
    .trim()}`;
}
