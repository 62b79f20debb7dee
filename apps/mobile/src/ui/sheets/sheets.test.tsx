import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/ui/Button';

import { renderScreen } from '../../../../../dev/testing/render-screen';
import { MenuSheet } from './MenuSheet';
import { useConfirm, type Confirm } from './useConfirm';

const QUESTION = { title: 'Stop the drug?', message: 'The course ends today.', confirmLabel: 'Stop' };

const pressButton = (name: string) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));

function AskButton({ onPress }: { onPress: (confirm: Confirm) => void }) {
  const confirm = useConfirm();
  return <Button label="Ask" onPress={() => onPress(confirm)} />;
}

test.each([
  ['Stop', true],
  ['Cancel', false],
])('%s resolves a confirmation to %s', async (buttonName, expectedAnswer) => {
  const onAnswer = jest.fn();
  await renderScreen(<AskButton onPress={(confirm) => confirm(QUESTION).then(onAnswer)} />);
  await pressButton('Ask');

  await pressButton(buttonName);

  expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
});

test('a confirmation that a double tap requests twice is confirmed once', async () => {
  const onAnswer = jest.fn();
  await renderScreen(<AskButton onPress={(confirm) => confirm(QUESTION).then(onAnswer)} />);
  await pressButton('Ask');
  await pressButton('Ask');

  await pressButton('Stop');

  expect(onAnswer.mock.calls).toEqual([[false], [true]]);
});

test('a confirmation can directly follow another', async () => {
  const askTwice = (confirm: Confirm) =>
    confirm(QUESTION).then(() => confirm({ ...QUESTION, title: 'Today?' }));
  await renderScreen(<AskButton onPress={askTwice} />);
  await pressButton('Ask');

  await pressButton('Stop');

  expect(screen.getByText('Today?')).toBeOnTheScreen();
});

test('a menu item runs only after the menu has left the screen', async () => {
  const findMenu = jest.fn(() => screen.queryByText('Actions'));
  await renderScreen(
    <MenuSheet
      title="Actions"
      items={[{ label: 'Edit', icon: 'edit', onPress: findMenu }]}
      onClose={jest.fn()}
    />,
  );

  await pressButton('Edit');

  expect(findMenu.mock.results).toEqual([{ type: 'return', value: null }]);
});
