import { StyleSheet, View } from 'react-native';

import { avatarColors, colors } from '../../theme';
import { Text } from '../common/Text';

const DIAMETER = 44;

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [name];
  const [firstWord = [], secondWord] = words.map((word) => Array.from(word));
  const initials = secondWord ? [firstWord[0], secondWord[0]] : firstWord.slice(0, 2);
  return initials.join('').toUpperCase();
}

export function HostAvatar({ name, colorIndex }: { name: string; colorIndex: number }) {
  const backgroundColor = avatarColors[colorIndex % avatarColors.length];
  return (
    <View style={[styles.avatar, { backgroundColor }]}>
      <Text variant="strong" color={colors.textOnFill} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
  },
});
