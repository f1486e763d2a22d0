import { compareUnits } from './discoveredUnits';

test('matches units by key, not by name', () => {
  const currentUnits = [
    { key: 'u1', name: 'East' },
    { key: 'u2', name: 'West' },
  ];
  const discoveredUnits = [
    { key: 'u1', name: 'Unit 1' },
    { key: 'u3', name: 'West' },
  ];
  expect(compareUnits(currentUnits, discoveredUnits)).toEqual({
    kept: ['East'],
    added: ['West'],
    removed: ['West'],
  });
});
