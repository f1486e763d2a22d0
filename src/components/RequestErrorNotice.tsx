import { useTranslation } from 'react-i18next';
import { describeError, isRefusal } from '../api/errors';
import { Notice } from './Notice';

/** Shows why a request failed, with Retry unless the server refused it. */
export function RequestErrorNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="critical"
      message={describeError(error)}
      action={isRefusal(error) ? undefined : { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
