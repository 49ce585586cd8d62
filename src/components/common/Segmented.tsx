import clsx from 'clsx';
import {View} from 'react-native';
import {Pressable} from './Pressable';
import {Text} from './Text';

interface SegmentedProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; count?: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={clsx(
        'flex-row rounded-md border border-line bg-panel px-[3px]',
        className,
      )}>
      {options.map(option => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'brand-ink' : 'ink-soft';
        return (
          <Pressable
            aria-label={option.label}
            accessibilityHint={option.count}
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow rounded-sm py-[3px] active:opacity-60">
            <View
              className={clsx(
                'grow justify-center rounded-sm px-1 py-1',
                isChosen && 'bg-brand-tint',
              )}>
              {option.count ? (
                <Text
                  font="semibold"
                  tone={tone}
                  maxFontSizeMultiplier={1.25}
                  className="text-center">
                  {option.count}
                </Text>
              ) : null}
              <Text
                size="footnote"
                font="medium"
                tone={tone}
                maxFontSizeMultiplier={1.25}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
