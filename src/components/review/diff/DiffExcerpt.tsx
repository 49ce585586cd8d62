import {View} from 'react-native';
import type {Thread} from '../../../domain/conversation/threads';
import {parsePatch} from '../../../domain/review/diff';
import {Badge, Text} from '../../common';
import {DiffLineView} from './DiffLineView';

/** The lines that a thread is about. */
export function DiffExcerpt({thread}: {thread: Thread}) {
  const {path, startLine, line, excerpt, isOutdated, isResolved} = thread;
  const lines = startLine ? `${startLine}–${line}` : line;
  return (
    <View className="mx-3.5 mt-3 overflow-hidden rounded-sm border border-line">
      <View className="flex-row items-center gap-2 bg-panel px-2 py-1.5">
        <Text size="caption" font="mono" tone="ink-soft" className="flex-1">
          {lines ? `${path}:${lines}` : path}
        </Text>
        {isOutdated && <Badge label="Outdated" tone="caution" />}
        {isResolved && <Badge label="Resolved" tone="good" />}
      </View>
      {(excerpt ? parsePatch(excerpt) : []).map((diffLine, index) => (
        <DiffLineView key={index} line={diffLine} digits={0} />
      ))}
    </View>
  );
}
