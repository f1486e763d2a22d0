import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSection } from './FormSection';
import { fieldStyles, NumberField } from './NumberField';
import type { StationFormState } from './useStationForm';

export function PlantSection({ form }: { form: StationFormState }) {
  const { t } = useTranslation();

  function revalidateLevelOrder() {
    if (form.getFieldState('levelMax').invalid) void form.trigger('levelMax');
  }

  return (
    <>
      <FormSection title={t('stationForm.plant.title')} hint={t('stationForm.plant.levelHint')}>
        <View style={fieldStyles.row}>
          <NumberField
            form={form}
            name="levelMin"
            label={t('stationForm.plant.levelMin')}
            unit="m"
            signed
            inRow
            onChangeText={revalidateLevelOrder}
          />
          <NumberField
            form={form}
            name="levelMax"
            label={t('stationForm.plant.levelMax')}
            unit="m"
            signed
            inRow
          />
        </View>
        <NumberField form={form} name="ratedKw" label={t('stationForm.plant.ratedKw')} unit="kW" />
      </FormSection>
      <FormSection title={t('stationForm.optional.title')}>
        <NumberField
          form={form}
          name="netHeadM"
          label={t('stationForm.optional.netHeadM')}
          hint={t('stationForm.optional.netHeadHint')}
          unit="m"
        />
        <NumberField
          form={form}
          name="catchmentAreaKm2"
          label={t('stationForm.optional.catchmentAreaKm2')}
          hint={t('stationForm.optional.catchmentHint')}
          unit="km²"
        />
        <NumberField
          form={form}
          name="reservoirAreaM2"
          label={t('stationForm.optional.reservoirAreaM2')}
          hint={t('stationForm.optional.reservoirHint')}
          unit="m²"
        />
      </FormSection>
    </>
  );
}
