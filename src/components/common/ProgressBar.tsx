import clsx from 'clsx';
import {View} from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  className?: string;
}

export function ProgressBar({label, value, className}: ProgressBarProps) {
  const percent = Math.round(Math.min(1, value || 0) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('h-1 overflow-hidden rounded-full bg-line', className)}>
      <View
        className="h-full rounded-full bg-brand"
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
