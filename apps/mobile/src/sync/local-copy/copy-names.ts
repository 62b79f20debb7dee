/** Starts the storage name of everything that sign-out removes. */
export const COPY_PREFIX = 'copy:';
export const COPY_STATE_NAME = `${COPY_PREFIX}state`;
export const MISSING_RECORDS_NAME = `${COPY_PREFIX}missingRecords`;
export const PATIENT_PREFIX = `${COPY_PREFIX}patient:`;
export const INDEX_PREFIX = `${COPY_PREFIX}index:`;
