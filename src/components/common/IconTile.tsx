import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: string;
}

export function IconTile({ icon, color = colors.blueText }: IconTileProps) {
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(color, 0.16) }]}>
      <Icon name={icon} size={17} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
