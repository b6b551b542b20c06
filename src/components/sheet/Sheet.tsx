import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, View, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useTheme } from '../../theme/useTheme';
import { RADII } from '../../theme/tokens';
import IconButton from '../IconButton';
import { useScreenInsets } from '../layout/useScreenInsets';
import Typography from '../Typography';
import type { SheetOptions } from './SheetContext';

const OPEN_ANIMATION = { duration: 260 };
const CLOSE_ANIMATION = { duration: 150 };

interface SheetProps<Result> extends SheetOptions<Result> {
  onClosed(result: Result | undefined): void;
}

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function renderHandle(): ReactElement {
  return (
    <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        {
          backgroundColor: colors.background,
          borderTopLeftRadius: RADII.hero,
          borderTopRightRadius: RADII.hero,
        },
      ]}
    />
  );
}

export default function Sheet<Result>({
  title,
  message,
  renderContent,
  onClosed,
}: SheetProps<Result>): ReactElement {
  const { top, bottom } = useScreenInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const isClosing = useRef(false);

  const closeSheet = useLatestCallback((result?: Result) => {
    if (isClosing.current) {
      return;
    }
    isClosing.current = true;
    Keyboard.dismiss();
    sheetRef.current?.forceClose(CLOSE_ANIMATION);
    // BottomSheet omits onClose when it is closed before its first layout.
    setTimeout(() => onClosed(result), CLOSE_ANIMATION.duration);
  });
  const [content] = useState(() => renderContent(closeSheet));

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [closeSheet]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => closeSheet()}
      className="absolute inset-0"
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={top}
        animationConfigs={OPEN_ANIMATION}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={renderHandle}
        onClose={() => closeSheet()}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="gap-3 px-gutter"
            style={{ paddingBottom: bottom + 8 }}
          >
            <View className="flex-row items-center gap-3">
              <Typography role="heading" variant="title" className="flex-1">
                {title}
              </Typography>
              <IconButton icon={X} label="Close" onPress={() => closeSheet()} />
            </View>
            {message !== undefined && (
              <Typography color="textSecondary">{message}</Typography>
            )}
            {content}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
