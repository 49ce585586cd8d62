import {View} from 'react-native';
import {titleOf, type Entry} from '../../../domain/project';
import {titleAmong} from '../../../domain/project/duplicateNames';
import {Text} from '../../common';
import {useItemControls} from '../itemsContext';

/** An item in a title column, with its project in Followed. */
export function EntryTitle({entry}: {entry: Entry}) {
  const {showsProject, projects} = useItemControls().look;
  return (
    <View className="flex-1">
      <Text size="footnote" numberOfLines={2} className="text-left">
        {titleOf(entry)}
      </Text>
      {showsProject && (
        <Text size="caption" tone="brand-ink" numberOfLines={1}>
          {titleAmong(entry.project, projects)}
        </Text>
      )}
    </View>
  );
}
