/** `Stone Creek · Unit 2`, without the missing labels. */
export const joinLabels = (...labels: (string | null | undefined | false)[]) =>
  labels.filter(Boolean).join(' · ');
