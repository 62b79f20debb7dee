import { BODY_REGIONS, sumRashArea } from './body-regions';

test('all regions add up to 100 percent', () => {
  const extents = Object.fromEntries(BODY_REGIONS.map(({ id }) => [id, 'whole']));

  expect(sumRashArea(extents).skinBsaPct).toBe(100);
});

test('a half region counts half its area', () => {
  expect(sumRashArea({ back: 'half', head: 'none' }).skinBsaPct).toBe(9);
});

test('the total is rounded up once, not per region', () => {
  expect(sumRashArea({ head: 'half', leftArm: 'half', rightArm: 'half' })).toEqual({
    exactBsaPct: 13.5,
    skinBsaPct: 14,
  });
});
