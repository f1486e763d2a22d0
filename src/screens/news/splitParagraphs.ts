/** Every line that has text is a paragraph. */
export const splitParagraphs = (body: string) =>
  body
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
