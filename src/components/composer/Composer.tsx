import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { usePane } from '../../hooks/usePane';
import { useStores } from '../../hooks/useStores';
import { isReplyTooLong } from '../../services/replies/replyText';
import { selectDraft } from '../../store/draftStore';
import {
  colors,
  fontSizes,
  MAX_CHROME_FONT_SCALE,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme';
import type { PaneKey } from '../../types/pane';
import type { ImageAttachment } from '../../types/reply';
import { Text } from '../common/Text';
import { showReplyRejection } from '../prompt/showReplyResult';
import { AttachButton } from './AttachButton';
import { AttachmentList } from './AttachmentList';
import { describeComposer } from './describeComposer';
import { ModeButton } from './ModeButton';
import { SendButton } from './SendButton';
import { StopButton } from './StopButton';

const MAX_INPUT_HEIGHT_FRACTION = 0.16;

interface ComposerProps {
  hostId: string;
  paneKey: PaneKey;
  /** Receives the id of the prompt that was open, if any. */
  onSend(promptId: string | undefined): void;
}

export function Composer({ hostId, paneKey, onSend }: ComposerProps) {
  const { draftStore } = useStores();
  const { updateDraft } = draftStore.getState();
  const { text, images } = useStore(draftStore, (state) => selectDraft(state, paneKey));
  const pane = usePane(hostId, paneKey);
  const maxHeight = useWindowDimensions().height * MAX_INPUT_HEIGHT_FRACTION;
  const isShortWindow = useIsShortWindow();
  const { placeholder, sendNote, canSend } = describeComposer(pane);
  const isEmpty = text.trim() === '' && images.length === 0;

  function attachImage(image: ImageAttachment) {
    const draft = selectDraft(draftStore.getState(), paneKey);
    updateDraft(paneKey, { images: [...draft.images, image] });
  }

  function submitDraft() {
    if (isReplyTooLong(text)) showReplyRejection('textTooLong');
    else onSend(pane?.prompt?.id);
  }

  // The draft of a closed pane stays on screen so that it can be copied.
  if (!pane && isEmpty) return null;
  return (
    <View style={styles.composer}>
      {images.length > 0 && (
        <AttachmentList
          images={images}
          onRemove={(image) =>
            updateDraft(paneKey, { images: images.filter((other) => other !== image) })
          }
        />
      )}
      {sendNote !== undefined && !isEmpty && (
        <View aria-live="polite" style={styles.note}>
          <Text
            variant="caption"
            color={colors.amber}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {sendNote}
          </Text>
        </View>
      )}
      <View style={isShortWindow && styles.row}>
        <TextInput
          multiline
          accessibilityLabel="Message"
          value={text}
          onChangeText={(nextText) => updateDraft(paneKey, { text: nextText })}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.blue}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          disableFullscreenUI
          style={[styles.input, isShortWindow && styles.inputInRow, { maxHeight }]}
        />
        {pane && (
          <View style={styles.toolbar}>
            <AttachButton onAttach={attachImage} />
            <ModeButton pane={pane} />
            <View style={styles.spacer} />
            {pane.agentStatus === 'working' && <StopButton pane={pane} />}
            <SendButton pane={pane} isDisabled={isEmpty || !canSend} onPress={submitDraft} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    color: colors.text,
    fontSize: fontSizes.md,
    textAlignVertical: 'top',
  },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  inputInRow: { flex: 1 },
  note: { paddingHorizontal: spacing.lg, paddingTop: 10 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: 2,
  },
  spacer: { flex: 1 },
});
