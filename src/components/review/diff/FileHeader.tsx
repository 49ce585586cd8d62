import {View} from 'react-native';
import type {ChangedFile} from '../../../domain/review/diff';
import {Badge, Icon, PINNED_TEXT_SCALE, Pressable, Text} from '../../common';
import {DiffStat} from './DiffStat';

interface FileHeaderProps {
  file: ChangedFile;
  isFolded: boolean;
  onPress(): void;
}

export function FileHeader({file, isFolded, onPress}: FileHeaderProps) {
  const {path, previousPath, status, additions, deletions} = file;
  return (
    <Pressable
      role="button"
      aria-expanded={!isFolded}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 border-y border-line bg-panel px-3 py-1.5 active:bg-pressed">
      <Icon name={isFolded ? 'chevron-right' : 'chevron-down'} size={16} />
      <View className="flex-1">
        <Text
          size="footnote"
          font="semibold"
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {path}
        </Text>
        {previousPath && (
          <Text size="caption" tone="ink-faint">
            was {previousPath}
          </Text>
        )}
      </View>
      {status === 'added' && <Badge label="New" tone="good" />}
      {status === 'removed' && <Badge label="Deleted" tone="bad" />}
      {additions + deletions > 0 && (
        <DiffStat additions={additions} deletions={deletions} />
      )}
    </Pressable>
  );
}
