import {View} from 'react-native';
import type {Tally} from '../../domain/planning/figures';

interface LoadBarProps extends Pick<Tally, 'done' | 'scope'> {
  /** What the whole bar stands for. Scope beyond it is drawn as excess. */
  limit: number;
}

/** Done, then unfinished, then what is free or too much. Its row has the figures. */
export function LoadBar({done, scope, limit}: LoadBarProps) {
  const doneWithin = Math.min(done, limit);
  const share = (weight: number) =>
    ({width: `${(100 * weight) / (Math.max(scope, limit) || 1)}%`}) as const;
  return (
    <View className="h-1.5 flex-row overflow-hidden rounded-full bg-line">
      <View className="bg-brand" style={share(doneWithin)} />
      <View
        className="bg-brand/40"
        style={share(Math.min(scope, limit) - doneWithin)}
      />
      <View className="bg-bad" style={share(Math.max(0, scope - limit))} />
    </View>
  );
}
