import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SECOND_MS } from '../../format/times';

interface ResendButtonProps {
  /** A deadline and not a counter, because timers stop while the user reads the message in another app. */
  resendAt: number;
  loading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAt, loading, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((resendAt - now) / SECOND_MS);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <Button
      variant="text"
      size="small"
      icon={isWaiting ? 'clock' : 'rotate-right'}
      label={isWaiting ? t('signIn.code.resendIn', { seconds }) : t('signIn.code.resend')}
      disabled={isWaiting}
      loading={loading}
      onPress={onPress}
    />
  );
}
