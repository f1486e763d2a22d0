import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { chatDraftStore, saveChatDraft, sendChatDraft } from '../../offline/chatOutbox';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing, typography } from '../../theme/tokens';

const MAX_MESSAGE_LENGTH = 4000;
const MAX_INPUT_HEIGHT = 144;

export function Composer({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const draft = chatDraftStore.useStore(drafts => drafts[chatId] ?? '');
  const length = [...draft.trim()].length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  return (
    <>
      {isTooLong && (
        <Notice
          tone="critical"
          message={t('chat.tooLong', { length, limit: MAX_MESSAGE_LENGTH })}
        />
      )}
      <View style={styles.row}>
        <View style={[styles.box, isFocused && styles.focused]}>
          {/* An invisible copy of the draft sizes the box. Its final space keeps an empty last line. */}
          <Text aria-hidden variant="bodyLarge" style={[styles.text, styles.sizer]}>
            {`${draft} `}
          </Text>
          <Input
            multiline
            aria-label={t('chat.message')}
            placeholder={t('chat.placeholder')}
            value={draft}
            onChangeText={text => saveChatDraft(chatId, text)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.text, styles.input]}
          />
        </View>
        <IconButton
          icon="paper-plane"
          variant="primary"
          label={t('chat.send')}
          disabled={length === 0 || isTooLong}
          onPress={() => sendChatDraft(chatId)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: {
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    overflow: 'hidden',
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.success },
  text: { paddingHorizontal: spacing.lg, paddingTop: 11, paddingBottom: 11 },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    textAlignVertical: 'top',
    lineHeight: typography.bodyLarge.lineHeight,
  },
}));
