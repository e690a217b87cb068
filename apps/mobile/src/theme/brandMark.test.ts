import { readFileSync } from 'node:fs';

import { MARK_PATHS } from './brandMark';

it('has the same paths as the source of the launcher icon', () => {
  const markSvg = readFileSync(require.resolve('../../assets/mark.svg'), 'utf8');

  expect(MARK_PATHS).toEqual(Array.from(markSvg.matchAll(/ d="(.+?)"/g), (match) => match[1]));
});
