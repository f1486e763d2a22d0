import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/tokens';

type ChecklistEntry = Schemas['ChecklistEntry'];

const ANSWER_ICONS = {
  ok: { name: 'circle-check', color: 'success' },
  failed: { name: 'circle-xmark', color: 'critical' },
  unanswered: { name: 'minus', color: 'tertiary' },
} as const;

interface ChecklistCardProps {
  checklist: ChecklistEntry[];
  hint?: string;
  /** Without it, the checklist is read-only. */
  onAnswer?: (entry: ChecklistEntry) => void;
}

export function ChecklistCard({ checklist, hint, onAnswer }: ChecklistCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const answered = checklist.filter(entry => entry.ok !== null).length;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <SectionLabel style={styles.label}>{t('orders.checklist')}</SectionLabel>
        <Text variant="caption" color="secondary">
          {t('orders.answeredCount', { answered, total: checklist.length })}
        </Text>
      </View>
      {checklist.map(entry =>
        onAnswer ? (
          <View key={entry.item} role="radiogroup" style={styles.row}>
            <Text style={styles.label}>{t(`orders.checks.${entry.item}`)}</Text>
            <AnswerButton entry={entry} ok onAnswer={onAnswer} />
            <AnswerButton entry={entry} ok={false} onAnswer={onAnswer} />
          </View>
        ) : (
          <ReadOnlyRow key={entry.item} entry={entry} />
        ),
      )}
      {hint ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}

function ReadOnlyRow({ entry }: { entry: ChecklistEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const item = t(`orders.checks.${entry.item}`);
  const answer = entry.ok === null ? 'unanswered' : entry.ok ? 'ok' : 'failed';
  return (
    <View
      accessible
      aria-label={t(`orders.answers.${answer}`, { item })}
      style={[styles.row, styles.readOnlyRow]}
    >
      <Text style={styles.label}>{item}</Text>
      <Icon {...ANSWER_ICONS[answer]} size={18} />
    </View>
  );
}

interface AnswerButtonProps {
  entry: ChecklistEntry;
  ok: boolean;
  onAnswer: (entry: ChecklistEntry) => void;
}

/** A second tap keeps the answer, so that a double tap with gloves does not undo it. */
function AnswerButton({ entry, ok, onAnswer }: AnswerButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = entry.ok === ok;
  const answer = ok ? 'ok' : 'failed';
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`orders.answers.${answer}`, { item: t(`orders.checks.${entry.item}`) })}
      onPress={() => isSelected || onAnswer({ item: entry.item, ok })}
      style={[styles.answer, isSelected && styles[answer]]}
    >
      <Icon
        name={ok ? 'check' : 'xmark'}
        size={14}
        color={isSelected ? (ok ? 'card' : 'onStop') : 'secondary'}
      />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  readOnlyRow: { paddingVertical: spacing.xs },
  label: { flex: 1 },
  answer: {
    width: 54,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.muted,
  },
  ok: { backgroundColor: colors.success, borderColor: colors.success },
  failed: { backgroundColor: colors.stop, borderColor: colors.stop },
}));
