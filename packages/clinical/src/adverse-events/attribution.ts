interface AttributionEditor {
  id: string;
  role: 'coordinator' | 'investigator' | 'admin' | 'monitor';
}

interface AttributedToxicity {
  attributionSetBy: string;
}

/** Whoever set an attribution may change it. Of the other members, only an investigator may. */
export function canChangeAttribution(member: AttributionEditor, toxicity: AttributedToxicity): boolean {
  if (member.role === 'monitor') return false;
  return member.role === 'investigator' || member.id === toxicity.attributionSetBy;
}

/** A confirmation makes the investigator the setter, so confirming one's own attribution has no effect. */
export function canConfirmAttribution(member: AttributionEditor, toxicity: AttributedToxicity): boolean {
  return member.role === 'investigator' && member.id !== toxicity.attributionSetBy;
}
