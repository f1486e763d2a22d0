import { matchesSearch } from './searchText';

test.each([
  ['Estéron Falls', 'esteron', true],
  ['Stone Creek', '  creek STONE ', true],
  ['青溪 2 号电站', '２　号', true],
  ['Stone Creek', '', true],
  ['Stone Creek', '.*', false],
  ['Stone Creek', 'stone falls', false],
])('matches "%s" against "%s": %s', (text, search, expected) => {
  expect(matchesSearch(text, search)).toBe(expected);
});
