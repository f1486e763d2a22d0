import { ScrollView, StyleSheet } from 'react-native';
import { useOrganization } from '../../api/organization';
import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { useBottomInset } from '../../components/useBottomInset';
import { useRefreshControl } from '../../components/useRefreshControl';
import { sizes, spacing } from '../../theme/tokens';
import { CodeCard } from './CodeCard';

const CODE_KINDS = ['technician', 'dispatcher', 'service'] as const;

export function CodeList() {
  const query = useOrganization();
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = spacing.xxl + useBottomInset();
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <QueryView
        query={query}
        skeleton={CODE_KINDS.map(kind => (
          <Skeleton key={kind} height={204} />
        ))}
      >
        {organization =>
          CODE_KINDS.map(kind => <CodeCard key={kind} organization={organization} kind={kind} />)
        }
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: sizes.cardGap, paddingHorizontal: sizes.gutter },
});
