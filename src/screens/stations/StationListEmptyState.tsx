import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

interface StationListEmptyStateProps {
  search: string;
  onClearSearch: () => void;
  /** Undefined for a user who cannot add stations. */
  onAdd: (() => void) | undefined;
}

export function StationListEmptyState({
  search,
  onClearSearch,
  onAdd,
}: StationListEmptyStateProps) {
  const { t } = useTranslation();
  if (search !== '') {
    return (
      <EmptyState
        icon="magnifying-glass"
        tone="neutral"
        title={t('components.noMatches', { search })}
        action={{ label: t('components.clearSearch'), onPress: onClearSearch }}
      />
    );
  }
  const textKey = onAdd ? 'stations.empty' : 'stations.emptyServed';
  return (
    <EmptyState
      icon="water"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={onAdd && { label: t('stations.add'), icon: 'plus', onPress: onAdd }}
    />
  );
}
