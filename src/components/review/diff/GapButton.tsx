import {useState} from 'react';
import {countOf} from '../../../domain/text';
import {Icon, Pressable, Spinner, Text} from '../../common';

interface GapButtonProps {
  count?: number;
  /** The function or section that the next lines are in. */
  heading?: string;
  onPress(): Promise<void>;
}

export function GapButton({count, heading, onPress}: GapButtonProps) {
  const [isLoading, setIsLoading] = useState(false);
  const label = `Show ${count ? countOf(count, 'more line') : 'more lines'}`;

  async function open() {
    setIsLoading(true);
    await onPress();
    setIsLoading(false);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={open}
      className="min-h-11 flex-row items-center gap-2 px-3 active:bg-pressed">
      {isLoading ? (
        <Spinner />
      ) : (
        <Icon name="unfold-vertical" size={16} tone="link" />
      )}
      <Text size="caption" tone="link">
        {label}
      </Text>
      <Text
        size="caption"
        font="mono"
        tone="ink-faint"
        numberOfLines={1}
        className="flex-1">
        {heading}
      </Text>
    </Pressable>
  );
}
