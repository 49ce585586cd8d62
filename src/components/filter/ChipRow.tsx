import type {PropsWithChildren} from 'react';
import {ScrollView, View, type ViewProps} from 'react-native';

type ChipRowProps = PropsWithChildren<
  {label: string} & Pick<ViewProps, 'onFocus' | 'onBlur'>
>;

/** One line of chips that scrolls sideways and leaves the keyboard open. */
export function ChipRow({label, children, ...focus}: ChipRowProps) {
  return (
    <View role="group" aria-label={label} {...focus}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}
