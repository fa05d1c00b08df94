import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomCoverContext, useBottomClearance } from './clearance';
import { FormScrollView } from './FormScrollView';
import { Heading } from './Heading';
import { IconButton } from './IconButton';

export interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** A row above the title. A screen that has one is a tab's first, and has no back button. */
  topRow?: ReactNode;
  /** Controls at the title's right. */
  actions?: ReactNode;
  /** Scrolls its children, with gutters and gaps. Turn it off for a screen that holds a `List`. */
  scroll?: boolean;
  /** Stays in view above the tab bar or the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard avoidance and a readable width on tablets. */
export function Screen({
  title,
  subtitle,
  topRow,
  actions,
  scroll = true,
  footer,
  children,
}: ScreenProps): ReactNode {
  const navigation = use(NavigationContext);
  const { top, left, right } = useSafeAreaInsets();
  const cover = use(BottomCoverContext);
  const clearance = useBottomClearance();

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        className="w-full max-w-page flex-1 self-center"
        style={{ paddingTop: top + 12, paddingLeft: left, paddingRight: right }}
      >
        {topRow}
        {title !== undefined && (
          <View className="flex-row items-center gap-2 px-4 pb-3">
            {!topRow && navigation?.canGoBack() && (
              <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
            )}
            <Heading level={1} title={title} subtitle={subtitle} />
            {actions}
          </View>
        )}
        {scroll ? (
          <FormScrollView paddingBottom={footer ? 12 : clearance}>{children}</FormScrollView>
        ) : (
          <BottomCoverContext value={footer ? 0 : cover}>
            <View className="flex-1">{children}</View>
          </BottomCoverContext>
        )}
        {footer && (
          <View className="gap-2 border-t border-raised px-4 pt-3" style={{ paddingBottom: clearance }}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
