import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBand, type HeaderBandProps } from './HeaderBand';

interface Props extends HeaderBandProps {
  /** `page` scrolls a padded column; `list` leaves scrolling to the column's list; `full` is edge to edge. */
  layout?: 'page' | 'list' | 'full';
  children: ReactNode;
}

const COLUMN = 'w-full max-w-2xl self-center';

/** The sand header over a parchment page, clear of notches, the home bar and the keyboard. */
export function Screen({ layout = 'page', children, ...header }: Props) {
  const { left, right, bottom } = useSafeAreaInsets();
  // On a tab, the tab bar already covers the home bar.
  const clearance = { paddingLeft: left, paddingRight: right, paddingBottom: header.backTo ? bottom : 0 };
  return (
    <View className="flex-1 bg-parchment" style={clearance}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <HeaderBand {...header} />
        <View role="main" className={`flex-1 ${layout === 'list' ? COLUMN : ''}`}>
          {layout === 'page' ? (
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className={`gap-4 p-4 pb-8 ${COLUMN}`}>{children}</View>
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
