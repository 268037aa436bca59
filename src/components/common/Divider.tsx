import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '../../theme';

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: applyOpacity(colors.border, 0.6) },
});
