import { createTestRosterItem } from '../../../testing/fixtures/roster';
import { findFreeBibNumber, listDuplicateBibNumbers, searchRoster } from './rosterRules';

function createItems(bibNumbers: (number | null)[]) {
  return bibNumbers.map((bibNumber, index) =>
    createTestRosterItem(`Player ${index}`, { bibNumber }),
  );
}

it.each([
  { usedNumbers: [null], firstBibNumber: 1, expected: 1 },
  { usedNumbers: [1, 2, 4], firstBibNumber: 1, expected: 3 },
  { usedNumbers: [1, 101], firstBibNumber: 101, expected: 102 },
  { usedNumbers: [1, 9999], firstBibNumber: 9999, expected: 2 },
])(
  'finds bib $expected from $firstBibNumber when $usedNumbers are used',
  ({ usedNumbers, firstBibNumber, expected }) => {
    expect(findFreeBibNumber(createItems(usedNumbers), firstBibNumber)).toBe(expected);
  },
);

it('lists each duplicate bib once, and ignores players without one', () => {
  expect(listDuplicateBibNumbers(createItems([12, 3, null, 12, 5, 3, 3, null]))).toEqual([3, 12]);
});

it.each([
  ['emile', ['Émile N’Diaye']],
  ['ndiaye', ['Émile N’Diaye']],
  ["n'diaye  EMILE ", ['Émile N’Diaye']],
  ['7', ['Émile N’Diaye']],
  ['#17', ['Awa Ba']],
  ['kxtbhr', ['Awa Ba']],
  ['8', []],
  [' ', ['Émile N’Diaye', 'Awa Ba']],
])('finds for "%s": %j', (searchText, expectedNames) => {
  const items = [
    createTestRosterItem('Émile N’Diaye', { bibNumber: 7, trialPassCode: 'BCD-FGH' }),
    createTestRosterItem('Awa Ba', { bibNumber: 17, trialPassCode: 'KXT-BHR' }),
  ];

  expect(searchRoster(items, searchText).map(({ player }) => player.displayName)).toEqual(
    expectedNames,
  );
});
