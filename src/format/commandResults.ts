import { i18n } from '../i18n/i18n';

/** The gateway's reason in the app's language, or its own text when the code is absent or unknown. */
export function formatCommandResult(
  resultCode: string | null | undefined,
  resultText: string | null | undefined,
): string | null {
  const translations = Object.entries(i18n.t('unit.resultCodes', { returnObjects: true }));
  return translations.find(([code]) => code === resultCode)?.[1] ?? resultText ?? null;
}
