import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RepairRequest } from '../../api/repairRequests';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme/tokens';
import { AgeLabel } from './AgeLabel';
import { CardHeading } from './CardHeading';
import { describeRequest, getStatusBadge, joinLabels } from './requestDisplay';

/** Opens the request's detail. */
export function RequestCard({ request }: { request: RepairRequest }) {
  // Subscribes to language changes, which `describeRequest` depends on.
  useTranslation();
  const navigation = useNavigation();
  const { message, ...heading } = describeRequest(request);
  return (
    <Card onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}>
      <CardHeading {...heading} subtitle={joinLabels(request.stationName, message)} />
      <View style={styles.footer}>
        <Badge {...getStatusBadge(request)} />
        <View style={styles.age}>
          <AgeLabel instant={request.createdAt} />
        </View>
        <Icon name="chevron-right" size={12} color="tertiary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  age: { flex: 1 },
});
