import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { excerptText } from '../excerptText';
import { Bubble } from './Bubble';
import type { Expansion } from './Expansion';
import { ShowMoreButton } from './ShowMoreButton';

const COLLAPSED_LINE_COUNT = 16;
const COLLAPSED_LENGTH = 1000;

interface UserBubbleProps extends Expansion {
  text: string;
  imageCount?: number;
}

export function UserBubble({ text, imageCount = 0, ...expansion }: UserBubbleProps) {
  const excerpt = excerptText(text, COLLAPSED_LINE_COUNT, COLLAPSED_LENGTH);
  return (
    <Bubble side="user" testID="user-bubble">
      {imageCount > 0 && (
        <View style={styles.images}>
          <Icon name="image" size={15} color={colors.textOnFill} />
          <Text variant="label" color={colors.textOnFill}>
            {imageCount === 1 ? '1 image' : `${imageCount} images`}
          </Text>
        </View>
      )}
      {text !== '' && (
        <Text selectable color={colors.textOnFill}>
          {expansion.isExpanded ? text : excerpt.text}
        </Text>
      )}
      {excerpt.isShortened && <ShowMoreButton {...expansion} color={colors.textOnFill} />}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  images: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
