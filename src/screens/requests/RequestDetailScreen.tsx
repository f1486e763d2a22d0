import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequest, type RequestDetail } from '../../api/repairRequests';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { getDisplayableData, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { joinLabels } from '../../format/joinLabels';
import type { StackScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { sizes, spacing } from '../../theme/tokens';
import { CallButton } from '../orders/CallButton';
import { AgeLabel } from './AgeLabel';
import { DiagnosisSheet } from './DiagnosisSheet';
import { getRequestZone, getStatusBadge } from './requestDisplay';
import { DispatcherSections, OwnerSections } from './RequestSections';

export function RequestDetailScreen({ navigation, route }: StackScreenProps<'RequestDetail'>) {
  const { t } = useTranslation();
  const query = useRequest(route.params.requestId);
  const request = getDisplayableData(query);
  const isDispatcher = useAuthenticationStore(state => state.user?.role === 'dispatcher');
  const [isDiagnosing, setIsDiagnosing] = useState(false);
  const Sections = isDispatcher ? DispatcherSections : OwnerSections;
  return (
    <Screen
      title={t(request ? `requests.kinds.${request.kind}` : 'requests.detailTitle')}
      subtitle={request && joinLabels(request.stationName, request.unitName)}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      action={isDispatcher && <CallButton contact={request?.owner} />}
      footer={
        isDispatcher &&
        request &&
        request.status !== 'closed' && (
          <DispatcherActions request={request} onDiagnose={() => setIsDiagnosing(true)} />
        )
      }
    >
      <QueryView
        query={query}
        zone={request && getRequestZone(request)}
        skeleton={[24, 72, 110, 280].map(height => (
          <Skeleton key={height} height={height} />
        ))}
      >
        {data => (
          <>
            <View style={styles.status}>
              <Badge {...getStatusBadge(data)} />
              <AgeLabel instant={data.createdAt} isQualified={data.status !== 'open'} />
            </View>
            <Sections request={data} />
          </>
        )}
      </QueryView>
      {isDispatcher && request && (
        <DiagnosisSheet
          key={request.id}
          request={request}
          visible={isDiagnosing}
          onClose={() => setIsDiagnosing(false)}
        />
      )}
    </Screen>
  );
}

interface DispatcherActionsProps {
  request: RequestDetail;
  onDiagnose: () => void;
}

function DispatcherActions({ request, onDiagnose }: DispatcherActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: requestId, stationId, status, kind } = request;
  const getVariant = (primaryKind: typeof kind) =>
    status === 'open' && kind === primaryKind ? 'primary' : 'secondary';
  return (
    <View style={styles.row}>
      <Button
        size="small"
        variant={getVariant('diagnosis')}
        label={t(request.diagnosis ? 'requests.diagnosis.edit' : 'requests.diagnosis.add')}
        onPress={onDiagnose}
        style={styles.action}
      />
      <Button
        size="small"
        variant={getVariant('repair')}
        label={t(status === 'open' ? 'board.createOrder' : 'board.addOrder')}
        onPress={() => navigation.navigate('OrderForm', { stationId, requestId })}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  action: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
  },
});
