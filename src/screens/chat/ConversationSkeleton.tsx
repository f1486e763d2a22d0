import { StyleSheet } from 'react-native';
import { Skeleton } from '../../components/Skeleton';

export function ConversationSkeleton() {
  return (
    <>
      <Skeleton height={72} width="70%" style={styles.outgoing} />
      <Skeleton height={92} width="78%" />
      <Skeleton height={52} width="46%" style={styles.outgoing} />
      <Skeleton height={72} width="62%" />
    </>
  );
}

const styles = StyleSheet.create({ outgoing: { alignSelf: 'flex-end' } });
