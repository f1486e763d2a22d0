import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { LockoutStatus } from './lockoutStatus';

export const getBadgeKey = (status: LockoutStatus) =>
  status === 'active' ? 'lockout.badges.active' : 'lockout.badges.inactive';

/** The lockout on a unit's dashboard tile. */
export function LockoutBadge({ status }: { status: LockoutStatus }) {
  const { t } = useTranslation();
  const isActive = status === 'active';
  return (
    <Badge
      icon={isActive ? 'lock' : 'lock-open'}
      tone={isActive ? 'critical' : 'warning'}
      label={t(getBadgeKey(status))}
    />
  );
}
