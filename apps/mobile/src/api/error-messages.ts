import { ApiError, ConnectionError, type ConnectionErrorKind } from './api-errors';
import type { ErrorCode } from './api-types';

const GENERAL_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CONNECTION_ERROR: Record<ConnectionErrorKind, string> = {
  unreachable: 'Could not reach the server. Check your connection and try again.',
  timeout: 'The server is taking too long to answer. Check your connection and try again.',
  unexpectedReply: 'Could not reach the server. If this Wi-Fi has a login page, sign in there and try again.',
  cancelled: 'This was interrupted. Try again.',
};

const MESSAGES_BY_CODE: Record<ErrorCode, string> = {
  invalid_request: 'The server did not accept this. Check what you entered.',
  forbidden: 'Your role does not allow this.',
  not_found: 'This could not be found on the server.',
  request_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Try again in 15 minutes.',
  internal_error: 'The server ran into a problem. Try again in a moment.',
  database_unavailable: 'The server is not available right now. Try again in a moment.',
  mail_unavailable: 'The server cannot send e-mail right now. Try again in a few minutes.',

  invalid_token: 'Your session has expired. Sign in again.',
  invalid_credentials: 'The e-mail or password is not correct.',
  account_deactivated: 'This account was deactivated. Ask a site admin to reactivate it.',
  wrong_password: 'The password is not correct. Type it again.',
  email_taken: 'This address already has an account. Sign in, or reset its password.',
  invalid_code: 'This code is not correct, has expired or was already used.',
  site_required: 'Create or join a site first.',
  already_member: 'This account already belongs to a site.',
  last_admin: 'A site needs at least one active admin. Make someone else an admin first.',
  duplicate_study_name: 'Your site already has a study with this name.',
  registry_unavailable: 'The NPI registry did not answer.',

  history_changed: 'The server was restored from a backup. Let this phone sync, then try again.',
  record_changed: 'This record changed since you opened it. Review it again.',
  record_struck: 'This record was struck.',

  invalid_value: 'A value is missing or outside its allowed range.',
  record_exists: 'The server already has this record.',
  patient_struck: 'This patient was struck, so nothing can be added to their record.',
  course_struck: 'This course has been struck. If the patient takes this drug, add it again.',
  unknown_study: 'The study does not exist at this site. Choose another study.',
  duplicate_subject_id: 'Another patient in this study already has this subject ID.',
  future_date: 'A date is in the future. Check it, and this phone’s clock.',
  unknown_term: 'The term is not in this study’s CTCAE version.',
  verbatim_term_required: 'An “Other, specify” term needs the name of the event.',
  undefined_grade: 'CTCAE does not define this grade for the term.',
  attribution_locked: 'Someone else set the attribution, so only an investigator can change it.',
  date_before_onset: 'The date is before the onset date.',
  onset_after_score: 'The onset date is after the date of a grade.',
  resolved_date_required: 'A recovered outcome needs a resolved date.',
  grade_five_is_fatal: 'An event with grade 5 is serious and fatal. Strike that grade first.',
  reported_before_aware: 'The report time is before the time that the site became aware.',
  empty_assessment: 'No organ was assessed.',
  stop_before_start: 'The stop date is before the start date.',
};

export function describeErrorCode(code: ErrorCode): string {
  // A newer server can send a code that this build lacks.
  return MESSAGES_BY_CODE[code] ?? GENERAL_MESSAGE;
}

/** Returns the text to show the user for any caught error. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return describeErrorCode(error.code);
  return error instanceof ConnectionError ? MESSAGES_BY_CONNECTION_ERROR[error.kind] : GENERAL_MESSAGE;
}
