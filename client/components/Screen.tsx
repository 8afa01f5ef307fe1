import { useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTab } from '@/lib/navigation/screens';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { Header, type HeaderProps } from './navigation/Header';
import { pullToSync } from './pullToSync';

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** One column in a wide window, as forms want. */
  narrow?: boolean;
  /** The child is a list that scrolls itself. */
  ownScroll?: boolean;
  /** Pulling down syncs, as it does by default on all but narrow screens. */
  pullsToSync?: boolean;
}

export function Screen({
  children,
  footer,
  narrow,
  ownScroll,
  pullsToSync = !narrow,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // On a tab, the tab bar already keeps clear of the home bar.
  const bottom = isTab(useRoute().name) ? 0 : insets.bottom;
  const width = narrow ? 720 : 1120;
  const column = { maxWidth: width };
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Header {...header} width={width} />
      {ownScroll ? (
        <View style={column} className="w-full flex-1 self-center">
          {children}
        </View>
      ) : (
        <KeyboardAwareScrollView
          tabIndex={0}
          refreshControl={pullsToSync ? pullToSync : undefined}
          bottomOffset={footerHeight + 24}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}
        >
          <View
            style={column}
            className="w-full gap-5 self-center p-4 pb-12 wide:p-8"
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            style={{ paddingBottom: bottom }}
            className="border-t border-line bg-card"
          >
            <View
              style={column}
              className="w-full gap-2 self-center px-4 py-3 wide:px-8"
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
