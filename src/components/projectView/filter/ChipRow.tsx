import clsx from 'clsx';
import type {ComponentRef, Ref} from 'react';
import {ScrollView, View, type ViewProps} from 'react-native';

interface ChipRowProps extends Pick<
  ViewProps,
  'children' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** It starts beside a button, and not at the page's margin. */
  followsButton?: boolean;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** One line of chips that scrolls sideways and leaves the keyboard open. */
export function ChipRow({
  label,
  followsButton,
  ref,
  children,
  ...focus
}: ChipRowProps) {
  return (
    <View
      role="group"
      aria-label={label}
      className={clsx(followsButton && 'flex-1')}
      {...focus}>
      <ScrollView
        ref={ref}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={clsx(
          'items-center gap-2 pr-4',
          !followsButton && 'pl-4',
        )}>
        {children}
      </ScrollView>
    </View>
  );
}
