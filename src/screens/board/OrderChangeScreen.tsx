import { joiResolver } from '@hookform/resolvers/joi';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangeOrder } from '../../api/dispatch';
import type { WorkOrder } from '../../api/orderCache';
import { useOrder } from '../../api/orders';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { joinLabels } from '../../format/joinLabels';
import { getCalendarDate } from '../../format/times';
import type { StackScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useServerClock } from '../../store/serverClock';
import { formatOrderTitle, getOrderZone } from '../orders/orderDisplay';
import { AssignmentFields } from './AssignmentFields';
import { FormPlaceholder } from './FormPlaceholder';
import { OfflineFormNotice } from './OfflineFormNotice';
import { createAssignmentSchema, selectChangedValues, type AssignmentValues } from './orderForm';

export function OrderChangeScreen({ route }: StackScreenProps<'OrderChange'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  if (!query.data) return <FormPlaceholder title={t('board.order.change')} query={query} />;
  return <OrderChangeForm order={query.data} />;
}

function OrderChangeForm({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useChangeOrder(order.id);
  const today = useServerClock(now => getCalendarDate(now, getOrderZone(order)));
  const [initialValues] = useState<AssignmentValues>({
    technicianId: order.technicianId ?? '',
    dueDate: order.dueDate,
    diagnosis: order.diagnosis ?? '',
  });
  const form = useForm({
    defaultValues: initialValues,
    resolver: joiResolver(createAssignmentSchema()),
  });
  const technicianId = useWatch({ control: form.control, name: 'technicianId' });
  const { isDirty } = form.formState;
  const { discardSheet, leaveScreen } = useDiscardGuard(isDirty);
  const willRestart = order.status !== 'assigned' && technicianId !== initialValues.technicianId;

  const saveChanges = form.handleSubmit(values =>
    change.mutate(selectChangedValues(initialValues, values), {
      onSuccess: () => {
        leaveScreen(CommonActions.goBack());
        showToast(t('board.order.changed'));
      },
    }),
  );

  return (
    <Screen
      title={t('board.order.change')}
      subtitle={joinLabels(formatOrderTitle(order), order.station.name)}
      onBack={navigation.goBack}
      footer={
        <>
          <RequestErrorNotice error={change.error} onRetry={() => void saveChanges()} />
          <Button
            label={t('common.save')}
            disabled={!isDirty}
            loading={change.isPending}
            onPress={() => void saveChanges()}
          />
        </>
      }
    >
      <OfflineFormNotice />
      <FormProvider {...form}>
        <AssignmentFields today={today} hasRequest={order.requestId !== null} />
      </FormProvider>
      {willRestart && <Notice message={t('board.order.restart')} />}
      {discardSheet}
    </Screen>
  );
}
