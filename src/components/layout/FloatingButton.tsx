import clsx from 'clsx';
import {StyleSheet, View} from 'react-native';
import {floatingShadow} from '../../theme';
import {Icon, Pressable} from '../common';
import {useObstacle} from './clearance';

/** A list's content style, with room at the end for its last row to clear the button. */
export const CLEAR_OF_BUTTON = {paddingBottom: 88};

interface FloatingButtonProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  hint?: string;
}

export function FloatingButton({
  label,
  onPress,
  disabled,
  hint,
}: FloatingButtonProps) {
  return (
    <View
      onLayout={useObstacle('button')}
      className="absolute bottom-0 right-4 pb-4">
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.raised}
        className={clsx(
          'h-[54px] w-[54px] items-center justify-center rounded-[17px] active:opacity-80',
          disabled ? 'bg-pressed' : 'bg-brand',
        )}>
        <Icon
          name="plus"
          size={24}
          tone={disabled ? 'ink-faint' : 'on-brand'}
        />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({raised: {boxShadow: floatingShadow}});
