import type {ComponentRef, Ref} from 'react';
import {ScrollView, View, type ViewProps} from 'react-native';

interface ChipRowProps extends Pick<
  ViewProps,
  'children' | 'onFocus' | 'onBlur'
> {
  label: string;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** One line of chips that scrolls sideways and leaves the keyboard open. */
export function ChipRow({label, ref, children, ...focus}: ChipRowProps) {
  return (
    <View role="group" aria-label={label} {...focus}>
      <ScrollView
        ref={ref}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}
