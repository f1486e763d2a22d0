import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Diagnosis } from '../../api/diagnosis';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { describeEvent } from '../../events/describeEvent';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing, type ColorName } from '../../theme/tokens';
import { AlarmAdvice } from '../alarms/AlarmAdvice';
import { listEvidenceTexts } from './evidenceText';

export function CauseList({ diagnosis: { causes, assessed, event } }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation();
  if (causes.length === 0) {
    return (
      <>
        <Banner
          icon="circle-question"
          tone="neutral"
          {...t(assessed ? 'diagnosis.noCause' : 'diagnosis.notAssessed', { returnObjects: true })}
        />
        <AlarmAdvice description={{ ...describeEvent(event), cause: undefined }} />
      </>
    );
  }
  return (
    <>
      <SectionLabel>{t('diagnosis.causesTitle')}</SectionLabel>
      {causes.map(cause => (
        <CauseCard key={cause.code} cause={cause} />
      ))}
      <Text variant="caption" color="tertiary">
        {t('diagnosis.disclaimer')}
      </Text>
    </>
  );
}

function CauseCard({
  cause: { code, confidence, evidence },
}: {
  cause: Schemas['DiagnosisCause'];
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, checks } = t(`diagnosis.causes.${code}`, { returnObjects: true });
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="bodyStrong" style={styles.text}>
          {title}
        </Text>
        <Badge
          label={t(`diagnosis.confidence.${confidence}`)}
          tone={confidence === 'likely' ? 'warning' : 'neutral'}
        />
      </View>
      <BulletList icon="chart-line" color="info" items={listEvidenceTexts(evidence)} />
      <View style={styles.checks}>
        <SectionLabel>{t('alarms.detail.checks')}</SectionLabel>
        <BulletList icon="wrench" color="success" items={checks.split('\n')} />
      </View>
    </Card>
  );
}

function BulletList({ icon, color, items }: { icon: IconName; color: ColorName; items: string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <View style={styles.icon}>
            <Icon name={icon} size={12} color={color} />
          </View>
          <Text color="secondary" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  icon: { width: 16, paddingTop: spacing.xs, alignItems: 'center' },
  checks: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
