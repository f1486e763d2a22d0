import { View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Continues the native launch screen while the session is restored. */
export function LaunchView() {
  const styles = useStyles();
  return (
    <View style={styles.root}>
      <BrandMark size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
