import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../api/errors';
import { useRotateCode, type CodeKind } from '../../api/organization';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';

const CODES = {
  technician: { field: 'technicianInvitationCode', icon: 'helmet-safety', tone: 'success' },
  dispatcher: { field: 'dispatcherInvitationCode', icon: 'headset', tone: 'info' },
  service: { field: 'serviceCode', icon: 'water', tone: 'water' },
} as const;

interface CodeCardProps {
  organization: Schemas['Organization'];
  kind: CodeKind;
}

export function CodeCard({ organization, kind }: CodeCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textSharing } = usePlatform();
  const rotation = useRotateCode();
  const [isConfirming, setIsConfirming] = useState(false);
  const { field, icon, tone } = CODES[kind];
  const code = organization[field];
  const title = t(`team.codes.${kind}.title`);

  const showError = (error: unknown) => showToast(describeError(error), 'critical');
  const copyCode = () =>
    void textSharing.copyText(code).then(() => showToast(t('team.copied')), showError);
  const shareCode = () =>
    void textSharing
      .shareText(t(`team.codes.${kind}.share`, { name: organization.name, code }))
      .catch(showError);
  const openConfirmation = () => {
    rotation.reset();
    setIsConfirming(true);
  };
  const rotateCode = () =>
    rotation.mutate(kind, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('team.rotation.done'));
      },
    });

  return (
    <Card>
      <ListRow icon={icon} tone={tone} title={title} subtitle={t(`team.codes.${kind}.hint`)} />
      <View style={styles.code}>
        <Text selectable style={styles.fill}>
          {code}
        </Text>
        <IconButton
          icon="copy"
          variant="plain"
          label={`${t('team.copy')}, ${title}`}
          onPress={copyCode}
        />
      </View>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="secondary"
          icon="share-nodes"
          label={t('team.share')}
          aria-label={`${t('team.share')}, ${title}`}
          onPress={shareCode}
          style={styles.fill}
        />
        <Button
          size="small"
          variant="destructive"
          icon="rotate"
          label={t('team.rotation.action')}
          aria-label={`${t('team.rotation.action')}, ${title}`}
          onPress={openConfirmation}
          style={styles.fill}
        />
      </View>
      <ConfirmationSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('team.rotation.title')}
        subtitle={title}
        message={t(`team.codes.${kind}.rotation`)}
        confirmLabel={t('team.rotation.confirm')}
        onConfirm={rotateCode}
        loading={rotation.isPending}
        error={rotation.error ? describeError(rotation.error) : undefined}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
}));
