import { Image, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../theme';
import type { OutgoingMessage } from '../../../types/reply';
import { Button } from '../../common/Button';
import { StatusLabel, type StatusLabelProps } from '../../common/StatusLabel';
import { Text } from '../../common/Text';
import { REJECTION_TEXTS } from '../../prompt/rejectionTexts';
import type { Expansion } from './Expansion';
import { UserBubble } from './UserBubble';

const THUMBNAIL_SIZE = 88;
const PROGRESS_WIDTH = 120;

const UNKNOWN_DELIVERY_TEXT = 'It may have arrived. Check the terminal before you send it again.';

export interface OutgoingActions {
  onRetryMessage(id: string): void;
  onEditMessage(id: string): void;
}

interface OutgoingBubbleProps extends Expansion, OutgoingActions {
  message: OutgoingMessage;
}

export function OutgoingBubble({
  message,
  onRetryMessage,
  onEditMessage,
  ...expansion
}: OutgoingBubbleProps) {
  const { id, text, images, deliveryState, rejectionReason } = message;
  const uploadPercent = getUploadPercent(message);
  const isNotSent = deliveryState === 'notSent';
  const explanation = isNotSent
    ? rejectionReason && REJECTION_TEXTS[rejectionReason]
    : UNKNOWN_DELIVERY_TEXT;
  return (
    <View style={styles.message} testID="outgoing-message">
      {images.length > 0 && (
        <View style={styles.row}>
          {images.map(({ previewUri }, index) => (
            <Image
              key={index}
              accessible
              accessibilityLabel={`Image ${index + 1}`}
              source={{ uri: previewUri }}
              style={styles.thumbnail}
            />
          ))}
        </View>
      )}
      {text.trim() !== '' && <UserBubble text={text.trim()} {...expansion} />}
      {uploadPercent !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label="Upload"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={uploadPercent}
          style={styles.progressTrack}
        >
          <View style={[styles.progressFill, { width: `${uploadPercent}%` }]} />
        </View>
      )}
      <View aria-live="polite" style={styles.row}>
        <StatusLabel {...describeDelivery(message)} />
      </View>
      {(isNotSent || deliveryState === 'unknown') && (
        <>
          <Text variant="caption" style={styles.explanation}>
            {explanation}
          </Text>
          <View style={styles.row}>
            <Button
              label="Edit"
              accessibilityLabel="Edit message"
              icon="edit-2"
              variant="secondary"
              onPress={() => onEditMessage(id)}
            />
            {isNotSent && rejectionReason !== 'textTooLong' && (
              <Button
                label="Retry"
                accessibilityLabel="Retry message"
                icon="refresh-cw"
                variant="secondary"
                onPress={() => onRetryMessage(id)}
              />
            )}
          </View>
        </>
      )}
    </View>
  );
}

function getUploadPercent({
  deliveryState,
  uploadProgress = 1,
}: OutgoingMessage): number | undefined {
  return deliveryState === 'sending' && uploadProgress < 1
    ? Math.floor(uploadProgress * 100)
    : undefined;
}

function describeDelivery(message: OutgoingMessage): StatusLabelProps {
  switch (message.deliveryState) {
    case 'sending': {
      const percent = getUploadPercent(message);
      return percent === undefined
        ? { icon: 'clock', label: 'Sending' }
        : { icon: 'upload', label: `Uploading ${percent}%` };
    }
    case 'sent':
      return { icon: 'check', label: 'Sent' };
    case 'notSent':
      return { icon: 'alert-circle', label: 'Not sent', color: colors.redText };
    case 'unknown':
      return { icon: 'help-circle', label: 'Delivery unknown', color: colors.amber };
  }
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  progressTrack: {
    width: PROGRESS_WIDTH,
    height: 4,
    alignSelf: 'flex-end',
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  progressFill: { height: '100%', backgroundColor: colors.blue },
  explanation: { maxWidth: '85%', alignSelf: 'flex-end', textAlign: 'right' },
});
