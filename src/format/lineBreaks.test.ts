import { insertNoBreakSpaces } from './lineBreaks';

// `~` stands for the no-break space.
test.each([
  ['842 kW · 2.0 m³/s · 75 °C', '842~kW~· 2.0~m³/s~· 75~°C'],
  ['Over 95 % for 10 min, 2 days ago', 'Over 95~% for 10~min, 2~days ago'],
  ['持续 10 分钟', '持续 10~分钟'],
  ['Unit 2 stopped and Unit 1 has 3 more', 'Unit 2 stopped and Unit 1 has 3 more'],
])('converts "%s" to "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected.replace(/~/g, '\u00a0'));
});
