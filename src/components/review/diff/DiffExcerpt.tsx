import {View} from 'react-native';
import type {Place} from '../../../domain/conversation';
import {parsePatch} from '../../../domain/review/diff';
import {Badge, Text} from '../../common';
import {DiffLineView} from './DiffLineView';

/** The lines that a review's comment is about. */
export function DiffExcerpt({
  place: {path, line, excerpt, isOutdated},
}: {
  place: Place;
}) {
  return (
    <View className="mx-3.5 mt-3 overflow-hidden rounded-sm border border-line">
      <View className="flex-row items-center gap-2 bg-panel px-2 py-1.5">
        <Text size="caption" font="mono" tone="ink-soft" className="flex-1">
          {line ? `${path}:${line}` : path}
        </Text>
        {isOutdated && <Badge label="Outdated" tone="caution" />}
      </View>
      {(excerpt ? parsePatch(excerpt) : []).map((diffLine, index) => (
        <DiffLineView key={index} line={diffLine} digits={0} />
      ))}
    </View>
  );
}
