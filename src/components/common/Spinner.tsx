import {ActivityIndicator} from 'react-native';
import {useColors, type ColorName} from '../../theme';

interface SpinnerProps {
  label?: string;
  tone?: ColorName;
}

export function Spinner({label = 'Loading', tone = 'ink-faint'}: SpinnerProps) {
  return <ActivityIndicator aria-label={label} color={useColors()[tone]} />;
}
