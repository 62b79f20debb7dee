import { findReleaseBlockers } from './find-release-blockers';

const RELEASABLE = { apiUrl: 'https://graftline.example.org', definitionSource: 'nci' };

test("an HTTPS address and NCI's wording can be released", () => {
  expect(findReleaseBlockers(RELEASABLE)).toEqual([]);
});

test('a missing API address blocks the release', () => {
  expect(findReleaseBlockers({ ...RELEASABLE, apiUrl: undefined })).toEqual([
    expect.stringContaining('is not set'),
  ]);
});

test.each(['http://graftline.example.org', 'graftline.example.org'])(
  'the address %s blocks the release',
  (apiUrl) => {
    expect(findReleaseBlockers({ ...RELEASABLE, apiUrl })).toEqual([
      expect.stringContaining('must be an https://'),
    ]);
  },
);

test('a catalog of summaries blocks the release', () => {
  expect(findReleaseBlockers({ ...RELEASABLE, definitionSource: 'summary' })).toEqual([
    expect.stringContaining('ctcae:import'),
  ]);
});
