import {View} from 'react-native';
import {withCommas} from '../../../domain/text';
import {Text} from '../../common';

export function DiffStat({
  additions,
  deletions,
}: {
  additions: number;
  deletions: number;
}) {
  return (
    <View className="flex-row gap-1.5">
      <Text size="caption" font="medium" tone="good">
        +{withCommas(additions)}
      </Text>
      <Text size="caption" font="medium" tone="bad">
        −{withCommas(deletions)}
      </Text>
    </View>
  );
}
