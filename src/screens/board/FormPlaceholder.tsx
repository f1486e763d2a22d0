import { useNavigation } from '@react-navigation/native';
import { QueryPlaceholder, type QueryState } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes } from '../../theme/tokens';

/** An order form's screen until `query` has supplied its initial values. */
export function FormPlaceholder({ title, query }: { title: string; query: QueryState<unknown> }) {
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <QueryPlaceholder
        query={query}
        skeleton={
          <>
            <Skeleton height={sizes.control} radius={radii.full} />
            <Skeleton height={68} />
            <Skeleton height={68} />
            <Skeleton height={sizes.control} radius={radii.full} />
            <Skeleton height={106} />
          </>
        }
      />
    </Screen>
  );
}
