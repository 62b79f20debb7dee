import { ApiError, ConnectionError } from '@/api/api-errors';

import { describeReplacementError } from './describe-replacement-error';

test.each([
  ['a timeout', new ConnectionError('timeout')],
  ['a database outage', new ApiError(503, { code: 'database_unavailable', message: '', field: null })],
])('after %s the admin is told to keep both recovery codes', (_, error) => {
  expect(describeReplacementError(error)).toContain('Keep both codes');
});
