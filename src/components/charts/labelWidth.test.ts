import { estimateLabelWidth } from './labelWidth';

test('a Chinese character is as wide as the font size', () => {
  expect(estimateLabelWidth('最高水位')).toBe(44);
});

test('narrow and wide letters differ from the default width', () => {
  expect(estimateLabelWidth('il')).toBeLessThan(estimateLabelWidth('no'));
  expect(estimateLabelWidth('mW')).toBeGreaterThan(estimateLabelWidth('no'));
});
