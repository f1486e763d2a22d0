import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RepairRequest } from '../../api/repairRequests';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { spacing } from '../../theme/tokens';
import { AgeLabel } from './AgeLabel';
import { CardHeading } from './CardHeading';
import { describeRequest, getStatusBadge } from './requestDisplay';

/** Opens the request's detail. */
export function RequestCard({ request }: { request: RepairRequest }) {
  // Subscribes to language changes, which `describeRequest` depends on.
  useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}>
      <CardHeading {...describeRequest(request)} subtitle={request.stationName} />
      <View style={styles.footer}>
        <Badge {...getStatusBadge(request)} />
        <AgeLabel instant={request.createdAt} isQualified={request.status !== 'open'} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
