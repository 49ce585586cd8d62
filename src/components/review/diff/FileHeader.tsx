import {View} from 'react-native';
import type {ChangedFile} from '../../../domain/review/diff';
import {isGenerated} from '../../../domain/review/folding';
import {countOf} from '../../../domain/text';
import {useIsMarking} from '../../../stores/review/viewedFiles';
import {Chip, Icon, PINNED_TEXT_SCALE, Pressable, Text} from '../../common';
import {DiffStat} from './DiffStat';

interface FileHeaderProps {
  pullRequestId: string;
  file: ChangedFile;
  noteCount: number;
  isFolded: boolean;
  isViewed: boolean;
  whyNotMarkable?: string;
  onPress(): void;
  onMark(): void;
}

export function FileHeader({
  pullRequestId,
  file,
  noteCount,
  isFolded,
  isViewed,
  whyNotMarkable,
  onPress,
  onMark,
}: FileHeaderProps) {
  const {path, previousPath, status, additions, deletions} = file;
  const isMarking = useIsMarking(pullRequestId, path);
  const facts = [
    status === 'added' && 'New',
    status === 'removed' && 'Deleted',
    isGenerated(file) && 'Generated',
    noteCount > 0 && countOf(noteCount, 'thread'),
    previousPath && `was ${previousPath}`,
  ].filter(Boolean);

  return (
    <View className="flex-row items-center border-y border-line bg-panel pr-3">
      <Pressable
        role="button"
        aria-expanded={!isFolded}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-2 px-3 py-1.5 active:bg-pressed">
        <Icon name={isFolded ? 'chevron-right' : 'chevron-down'} size={16} />
        <View className="flex-1">
          <Text
            size="footnote"
            font="semibold"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {path}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {additions + deletions > 0 && (
              <DiffStat additions={additions} deletions={deletions} />
            )}
            {facts.length > 0 && (
              <Text size="caption" tone="ink-faint" className="shrink">
                {facts.join(' · ')}
              </Text>
            )}
          </View>
        </View>
      </Pressable>
      <Chip
        label="Viewed"
        icon={isViewed ? 'square-check' : 'square'}
        pending={isMarking}
        selected={isViewed}
        disabled={isMarking || Boolean(whyNotMarkable)}
        hint={whyNotMarkable ?? path}
        onPress={onMark}
      />
    </View>
  );
}
