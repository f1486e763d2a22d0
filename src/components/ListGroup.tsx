import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';
import { Card } from './Card';

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [firstRow] = Children.toArray(children);
  if (!firstRow) return null;
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={[styles.row, index > 0 && styles.divider]}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 0, gap: 0 },
  row: { paddingVertical: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
