import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Typography from '../Typography';
import ActionBar from './ActionBar';
import BackButton from './BackButton';
import { useScreenInsets } from './useScreenInsets';

const KEYBOARD_GAP = 12;

interface StackScreenLayoutProps {
  title: string;
  /** Buttons opposite the title. */
  actions?: ReactNode;
  /** The content of the `ActionBar`, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen. */
export default function StackScreenLayout({
  title,
  actions,
  footer,
  children,
}: StackScreenLayoutProps): ReactElement {
  const { top, bottom } = useScreenInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={KEYBOARD_GAP - bottom}
      className="flex-1 bg-background"
    >
      <View
        className="flex-row items-center gap-3 px-gutter pb-2.5"
        style={{ paddingTop: top }}
      >
        <BackButton />
        <Typography role="heading" variant="title" className="flex-1">
          {title}
        </Typography>
        {actions}
      </View>
      {children}
      {footer !== undefined && <ActionBar>{footer}</ActionBar>}
    </KeyboardAvoidingView>
  );
}
