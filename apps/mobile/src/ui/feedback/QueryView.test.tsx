import { fireEvent, render, screen } from '@testing-library/react-native';

import { ApiError, ConnectionError } from '@/api/api-errors';
import { Text } from '@/ui/Text';

import { QueryView } from './QueryView';

function renderQuery(data: string | undefined, error: Error | null) {
  const refetch = jest.fn();
  render(<QueryView query={{ data, error, refetch }}>{(text) => <Text>{text}</Text>}</QueryView>);
  return refetch;
}

test('a pending query shows the skeleton', () => {
  renderQuery(undefined, null);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('cached data is shown although its refetch failed', () => {
  renderQuery('Cached', new ConnectionError('timeout'));

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test.each([
  ['You are offline', new ConnectionError('unreachable')],
  ['No access', new ApiError(403, { code: 'forbidden', message: 'role is not admin', field: null })],
  ['Could not load this', new Error('storage read failed')],
])('"%s" is shown for %s', async (expectedTitle, error) => {
  renderQuery(undefined, error);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a server error names the server as the cause', async () => {
  renderQuery(undefined, new ApiError(500, { code: 'internal_error', message: 'failed', field: null }));

  expect(await screen.findByText(/^The server ran into a problem/)).toBeOnTheScreen();
});

test('Try again refetches the query', async () => {
  const refetch = renderQuery(undefined, new Error('storage read failed'));

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
