import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import type { StackScreenProps } from '../../navigation/routes';
import { usePreferencesStore } from '../../store/preferences';

const TOPIC_ICONS = {
  account: 'user',
  stations: 'water',
  service: 'screwdriver-wrench',
  location: 'location-dot',
  notifications: 'bell',
  cache: 'mobile-screen',
  unsent: 'cloud-arrow-up',
  deletion: 'trash',
} as const;

const SECTIONS = [
  { name: 'server', topics: ['account', 'stations', 'service', 'location', 'notifications'] },
  { name: 'phone', topics: ['cache', 'unsent'] },
  { name: 'control', topics: ['deletion'] },
] as const;

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const serverUrl = usePreferencesStore(state => state.serverUrl);
  return (
    <Screen title={t('privacy.title')} onBack={navigation.goBack}>
      <Banner
        icon="shield-halved"
        tone="success"
        title={t('privacy.summaryTitle')}
        message={t('privacy.summary', { serverUrl })}
      />
      {SECTIONS.map(({ name, topics }) => (
        <Fragment key={name}>
          <SectionLabel>{t(`privacy.sections.${name}`)}</SectionLabel>
          <ListGroup>
            {topics.map(topic => (
              <ListRow
                key={topic}
                icon={TOPIC_ICONS[topic]}
                title={t(`privacy.topics.${topic}.title`)}
                subtitle={t(`privacy.topics.${topic}.text`)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
