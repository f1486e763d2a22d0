import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { describeError } from '../../api/errors';
import type { Station } from '../../api/types';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { GatewaySection } from './GatewaySection';
import { LocationSection } from './LocationSection';
import { PlantSection } from './PlantSection';
import type { StationInput } from './stationSchema';
import type { GatewayDiscovery } from './useGatewayDiscovery';
import type { StationFormState } from './useStationForm';

interface StationFormLayoutProps {
  form: StationFormState;
  discovery: GatewayDiscovery;
  /** Absent when adding. */
  station?: Station;
  isSaving: boolean;
  saveError: Error | null;
  /** Called with valid input, and for a new serial only after its units have been shown. */
  onSave(input: StationInput): void;
  notice?: ReactNode;
  children: ReactNode;
}

export function StationFormLayout({
  form,
  discovery,
  station,
  isSaving,
  saveError,
  onSave,
  notice,
  children,
}: StationFormLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);

  function handleValidInput(input: StationInput) {
    Keyboard.dismiss();
    const isNewGateway =
      form.getFieldState('gatewaySerial').isDirty && input.gatewaySerial !== station?.gatewaySerial;
    if (!isNewGateway || discovery.result) return onSave(input);
    scrollRef.current?.scrollTo({ y: 0 });
    discovery.checkSerial();
  }

  return (
    <Screen
      title={t(station ? 'stationForm.editTitle' : 'stationForm.addTitle')}
      subtitle={station?.name}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={
        <>
          {saveError && <Notice tone="critical" message={describeError(saveError)} />}
          <Button
            label={t('stationForm.save')}
            loading={isSaving}
            disabled={discovery.isChecking}
            onPress={() => void form.handleSubmit(handleValidInput)()}
          />
        </>
      }
    >
      {notice}
      <FormTextField
        control={form.control}
        name="name"
        label={t('stationForm.name.label')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('gatewaySerial')}
      />
      <GatewaySection form={form} station={station} discovery={discovery} />
      <LocationSection form={form} isEditing={station !== undefined} />
      <PlantSection form={form} />
      {children}
    </Screen>
  );
}
