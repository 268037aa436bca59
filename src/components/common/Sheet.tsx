import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  /** False keeps the screen behind the sheet fully visible. */
  isDimmed?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, open while it is mounted. Text inputs go in a `Dialog`. */
export function Sheet({
  title,
  subtitle,
  icon,
  iconColor,
  isDimmed = true,
  onClose,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const marginHorizontal = Math.max(0, (window.width - sizes.maxFormWidth) / 2);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay onClose={onClose}>
      <Pressable
        role="button"
        accessibilityLabel="Close"
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, isDimmed && styles.scrim]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        maxDynamicContentSize={window.height - insets.top - spacing.xxl}
        onClose={onClose}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        containerStyle={{ marginHorizontal }}
        style={styles.sheet}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View style={styles.header}>
              {icon && <IconTile icon={icon} color={iconColor} />}
              <View style={styles.titles}>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="codeCaption" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetHandle() {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}, 0 0 24px ${colors.scrim}`,
  },
  handleArea: { alignItems: 'center', paddingVertical: 10 },
  handle: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
