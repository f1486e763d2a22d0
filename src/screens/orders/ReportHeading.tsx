import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { spacing, type ColorName } from '../../theme/tokens';

interface ReportHeadingProps {
  label: string;
  color?: ColorName;
  technician: { displayName: string } | null;
}

/** Precedes a `WorkReport` and names its author. */
export function ReportHeading({ label, color, technician }: ReportHeadingProps) {
  return (
    <View style={styles.heading}>
      <SectionLabel color={color}>{label}</SectionLabel>
      {technician && <Text variant="bodyStrong">{technician.displayName}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
