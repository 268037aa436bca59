import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import type { ImageAttachment } from '../../types/reply';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const THUMBNAIL_SIZE = 64;
const BADGE_SIZE = 22;

interface AttachmentListProps {
  images: ImageAttachment[];
  onRemove(image: ImageAttachment): void;
}

export function AttachmentList({ images, onRemove }: AttachmentListProps) {
  return (
    <ScrollView horizontal contentContainerStyle={styles.list} keyboardShouldPersistTaps="handled">
      {images.map((image, index) => (
        <Touchable
          key={index}
          accessibilityLabel={`Remove image ${index + 1}`}
          onPress={() => onRemove(image)}
        >
          <Image source={{ uri: image.previewUri }} style={styles.thumbnail} />
          <View style={styles.badge}>
            <Icon name="x" size={14} color={colors.text} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.scrim,
  },
});
