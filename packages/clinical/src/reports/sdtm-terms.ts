import { type ActionTaken, type Outcome } from '../adverse-events';

/** The submission values of CDISC's codelist OUT (C66768). */
export const SDTM_OUTCOMES: Record<Outcome, string> = {
  recovered: 'RECOVERED/RESOLVED',
  recoveredWithSequelae: 'RECOVERED/RESOLVED WITH SEQUELAE',
  recovering: 'RECOVERING/RESOLVING',
  notRecovered: 'NOT RECOVERED/NOT RESOLVED',
  fatal: 'FATAL',
  unknown: 'UNKNOWN',
};

/** The submission values of CDISC's codelist ACN (C66767). */
export const SDTM_ACTIONS_TAKEN: Record<ActionTaken, string> = {
  doseNotChanged: 'DOSE NOT CHANGED',
  doseReduced: 'DOSE REDUCED',
  doseIncreased: 'DOSE INCREASED',
  drugInterrupted: 'DRUG INTERRUPTED',
  drugWithdrawn: 'DRUG WITHDRAWN',
  notApplicable: 'NOT APPLICABLE',
  unknown: 'UNKNOWN',
};
