import { extractCodeDigits } from './codeDigits';

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['０１２３４５', '012345'],
  ['0123456', '012345'],
  ['10:42 Your Headrace code is 012345. It expires in 10 minutes.', '012345'],
])('the input %j gives the digits %s', (input, expected) => {
  expect(extractCodeDigits(input)).toBe(expected);
});
