import { listAxisLabels } from './axis-labels';

test('a tick label that would run into "Now" is left out', () => {
  const ticks = [
    { position: 0.5, label: '+14' },
    { position: 0.95, label: '+28' },
  ];

  const labels = listAxisLabels({ ticks, todayPosition: 1 }, 320, 7);

  expect(labels.map(({ text }) => text)).toEqual(['Now', '+14']);
});
