import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { FilterPreset } from './alarmDisplay';

interface EmptyEventListProps {
  /** Undefined when the filter is narrower than any preset. */
  preset: FilterPreset | undefined;
  onShowAll: () => void;
}

export function EmptyEventList({ preset, onShowAll }: EmptyEventListProps) {
  const { t } = useTranslation();
  if (preset === 'all') {
    return (
      <EmptyState
        icon="bell"
        title={t('alarms.empty.allTitle')}
        message={t('alarms.empty.allMessage')}
      />
    );
  }
  const action = { label: t('alarms.empty.showAll'), onPress: onShowAll };
  if (preset !== 'active') {
    return (
      <EmptyState
        icon="filter"
        tone="neutral"
        title={t('alarms.empty.filteredTitle')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="circle-check"
      title={t('alarms.empty.activeTitle')}
      message={t('alarms.empty.activeMessage')}
      action={action}
    />
  );
}
