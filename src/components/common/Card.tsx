import clsx from 'clsx';
import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

interface BoxProps {
  children: ReactNode;
  className?: string;
}

/** A group of rows, with a line between each child and the next. */
export function Card({children, className}: BoxProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-lg border border-line bg-card',
        className,
      )}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          className={clsx('border-line', index > 0 && 'border-t')}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface CardSliceProps extends BoxProps {
  first: boolean;
  last: boolean;
}

export const sliceFrame = (first: boolean, last: boolean) =>
  clsx(
    'border-x border-b border-line',
    // With its margin it is two points taller. FlashList overlooks one, and the next row would cover the line.
    first && 'mt-px rounded-t-lg border-t',
    last && 'rounded-b-lg',
  );

/** One row's share of a card, for lists that mount only the rows in view. */
export function CardSlice({first, last, children, className}: CardSliceProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-card',
        sliceFrame(first, last),
        className,
      )}>
      {children}
    </View>
  );
}

export function SectionLabel({children, className}: BoxProps) {
  return (
    <Text
      role="heading"
      size="micro"
      font="semibold"
      tone="ink-faint"
      className={clsx(
        'px-0.5 pb-2 pt-5 uppercase tracking-[0.9px]',
        className,
      )}>
      {children}
    </Text>
  );
}
