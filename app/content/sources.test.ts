import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SOURCE_GROUPS } from './sources';

test('docs/content.md and the app list the same sources', () => {
  const page = readFileSync(join(__dirname, '../../docs/content.md'), 'utf8');
  const expectedUrls = SOURCE_GROUPS.flatMap(({ sources }) => sources.map(({ url }) => url));
  expect(page.match(/https:[^)]+/g)).toEqual(expectedUrls);
});
