import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RequestDetail } from '../../api/repairRequests';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { joinLabels } from '../../format/joinLabels';
import { formatDateTime, type Zone } from '../../format/times';
import { getServerTime } from '../../store/serverClock';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing, type Tone } from '../../theme/tokens';
import { getNextStep } from './requestDisplay';

const MARKERS: Record<Schemas['TimelineEntryType'], { icon: IconName; tone: Tone }> = {
  created: { icon: 'paper-plane', tone: 'success' },
  amended: { icon: 'pen', tone: 'success' },
  diagnosed: { icon: 'stethoscope', tone: 'info' },
  assigned: { icon: 'helmet-safety', tone: 'success' },
  reassigned: { icon: 'right-left', tone: 'warning' },
  unassigned: { icon: 'user-minus', tone: 'warning' },
  en_route: { icon: 'truck', tone: 'success' },
  on_site: { icon: 'location-dot', tone: 'success' },
  completed: { icon: 'clipboard-check', tone: 'success' },
  cancelled: { icon: 'ban', tone: 'warning' },
  transferred: { icon: 'right-left', tone: 'warning' },
  closed: { icon: 'check', tone: 'success' },
};

export function RequestTimeline({ request, zone }: { request: RequestDetail; zone: Zone }) {
  const { t } = useTranslation();
  const nextStep = getNextStep(request);
  const lastIndex = nextStep ? request.timeline.length : request.timeline.length - 1;
  return (
    <Card>
      <SectionLabel>{t('requests.timeline.title')}</SectionLabel>
      <View role="list">
        {request.timeline.map((entry, index) => (
          <TimelineRow
            key={entry.sequence}
            {...MARKERS[entry.type]}
            title={t(`requests.timeline.${entry.type}`)}
            caption={joinLabels(formatDateTime(entry.ts, zone, getServerTime()), entry.personName)}
            isLast={index === lastIndex}
          />
        ))}
        {nextStep && (
          <TimelineRow
            icon="ellipsis"
            tone="neutral"
            title={t(`requests.timeline.next.${nextStep}`)}
            isLast
          />
        )}
      </View>
    </Card>
  );
}

interface TimelineRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Absent for a step that has not happened. */
  caption?: string;
  isLast: boolean;
}

function TimelineRow({ icon, tone, title, caption, isLast }: TimelineRowProps) {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <IconSquare icon={icon} tone={tone} size={28} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <Text variant={caption ? 'bodyStrong' : 'body'} color={caption ? 'primary' : 'secondary'}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.track },
  text: { flex: 1, paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.md },
}));
