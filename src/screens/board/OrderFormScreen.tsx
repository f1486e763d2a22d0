import { joiResolver } from '@hookform/resolvers/joi';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useCreateOrder } from '../../api/dispatch';
import { useRequest, type RepairRequest } from '../../api/repairRequests';
import { useStation } from '../../api/stations';
import type { Station } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/Toast';
import { getCalendarDate } from '../../format/times';
import type { StackScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useServerClock } from '../../store/serverClock';
import { CardHeading } from '../requests/CardHeading';
import { describeRequest } from '../requests/requestDisplay';
import { UnitField } from '../requests/UnitField';
import { AssignmentFields } from './AssignmentFields';
import { FormPlaceholder } from './FormPlaceholder';
import { OfflineFormNotice } from './OfflineFormNotice';
import { createAssignmentSchema, createOrderValues, type OrderValues } from './orderForm';

const ORDER_TYPES = ['repair', 'patrol', 'inspection'] as const;

export function OrderFormScreen({ route }: StackScreenProps<'OrderForm'>) {
  const { stationId, requestId } = route.params;
  const { t } = useTranslation();
  const query = useStation(stationId);
  if (!query.data) return <FormPlaceholder title={t('board.newOrder')} query={query} />;
  if (requestId) return <RequestOrderForm station={query.data} requestId={requestId} />;
  return <OrderForm station={query.data} />;
}

function RequestOrderForm({ station, requestId }: { station: Station; requestId: string }) {
  const { t } = useTranslation();
  const query = useRequest(requestId);
  if (!query.data) return <FormPlaceholder title={t('board.newOrder')} query={query} />;
  return <OrderForm station={station} request={query.data} />;
}

function OrderForm({ station, request }: { station: Station; request?: RepairRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useCreateOrder();
  const today = useServerClock(now => getCalendarDate(now, station));
  const [orderId] = useState(() => uuid.v4());
  const [initialValues] = useState(() => createOrderValues(today, request));
  const form = useForm<OrderValues>({
    defaultValues: initialValues,
    resolver: joiResolver(createAssignmentSchema()),
  });
  const [type, unitId] = useWatch({ control: form.control, name: ['type', 'unitId'] });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  const createOrder = form.handleSubmit(({ diagnosis, ...values }) =>
    creation.mutate(
      {
        ...values,
        id: orderId,
        stationId: station.id,
        requestId: request?.id,
        diagnosis: diagnosis === initialValues.diagnosis ? undefined : diagnosis,
      },
      {
        onSuccess: order => {
          leaveScreen(CommonActions.goBack());
          showToast(t('board.form.created', { name: order.technician?.displayName }));
        },
      },
    ),
  );

  return (
    <Screen
      title={t('board.newOrder')}
      subtitle={station.name}
      onBack={navigation.goBack}
      footer={
        <>
          <RequestErrorNotice error={creation.error} onRetry={() => void createOrder()} />
          <Button
            label={t('board.createOrder')}
            loading={creation.isPending}
            onPress={() => void createOrder()}
          />
        </>
      }
    >
      <OfflineFormNotice />
      {request && (
        <Card>
          <CardHeading {...describeRequest(request)} />
        </Card>
      )}
      <Field label={t('board.form.type')}>
        <SegmentedControl
          label={t('board.form.type')}
          options={ORDER_TYPES.map(value => ({ value, label: t(`orders.types.${value}`) }))}
          value={type}
          onChange={value => form.setValue('type', value)}
        />
      </Field>
      {!request?.unitId && (
        <UnitField
          label={t('board.form.unit')}
          units={station.units}
          value={unitId}
          onChange={value => form.setValue('unitId', value)}
        />
      )}
      <FormProvider {...form}>
        <AssignmentFields today={today} hasRequest={request !== undefined} />
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
