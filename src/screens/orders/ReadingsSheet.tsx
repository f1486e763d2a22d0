import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WorkOrder } from '../../api/orderCache';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { SIGNED_KEYBOARD } from '../../components/keyboardTypes';
import { Sheet } from '../../components/Sheet';
import { createNumberField } from '../../format/numberField';
import { SITE_READING_CODES, SITE_READING_UNITS } from '../../format/siteReadings';
import {
  getDraft,
  saveDraft,
  submitReadingDrafts,
  type OrderDraft,
} from '../../offline/orderDrafts';
import { spacing } from '../../theme/tokens';

const readingsSchema = Joi.object<OrderDraft>({ notes: Joi.any() }).pattern(
  Joi.string(),
  createNumberField({ optional: true }),
);

interface ReadingsSheetProps {
  order: WorkOrder;
  visible: boolean;
  onClose: () => void;
}

/** Closing the sheet saves too, so that nothing typed is lost. */
export function ReadingsSheet({ order, visible, onClose }: ReadingsSheetProps) {
  const { t } = useTranslation();
  const savedTexts = Object.fromEntries(
    order.readings.map(({ code, value }) => [code, `${value}`]),
  );
  const { control, handleSubmit } = useForm<OrderDraft>({
    defaultValues: { ...savedTexts, ...getDraft(order.id) },
    resolver: joiResolver(readingsSchema),
  });
  const saveReadings = handleSubmit(() => {
    submitReadingDrafts(order);
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      onClose={() => void saveReadings()}
      title={t('orders.readings')}
      subtitle={t('orders.readingsHint')}
      footer={<Button label={t('common.save')} onPress={saveReadings} />}
    >
      <View style={styles.grid}>
        {SITE_READING_CODES.map(code => (
          <FormTextField
            key={code}
            control={control}
            name={code}
            label={t(`orders.readingNames.${code}`)}
            unit={SITE_READING_UNITS[code]}
            keyboardType={code.endsWith('_c') ? SIGNED_KEYBOARD : 'decimal-pad'}
            onChangeText={text => saveDraft(order.id, { [code]: text })}
            containerStyle={styles.field}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexBasis: '40%', flexGrow: 1 },
});
