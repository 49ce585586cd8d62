import {View} from 'react-native';
import {
  rankCompletions,
  type CompletionPrefix,
} from '../../domain/conversation/completion';
import {completions} from '../../stores/conversation/completions';
import {useResources} from '../../stores/resource';
import {useDebouncedValue} from '../../stores/useDebouncedValue';
import {Avatar, Pressable, Text} from '../common';
import {Toolbar} from './Toolbar';

const MAX_SHOWN = 8;

interface CompletionsProps {
  repository: string;
  prefix: CompletionPrefix;
  onPick(value: string): void;
}

/** The usual choices narrow at once; GitHub is asked for more when typing pauses. */
export function Completions({repository, prefix, onPick}: CompletionsProps) {
  const {sign} = prefix;
  const queries = new Set(['', useDebouncedValue(prefix.query)]);
  const {states} = useResources(
    completions,
    Array.from(queries, query => ({repository, sign, query})),
  );
  const offers = rankCompletions(
    states.flatMap(({data}) => data ?? []),
    prefix.query,
  ).slice(0, MAX_SHOWN);

  return offers.length === 0 ? null : (
    <Toolbar
      aria-label="Suggestions"
      contentContainerClassName="gap-1.5 px-4 py-0.5">
      {offers.map(({value, detail, avatarUrl}) => (
        <Pressable
          key={value}
          role="button"
          aria-label={`${sign}${value} ${detail}`.trim()}
          onPress={() => onPick(value)}
          className="min-h-11 justify-center rounded-md active:opacity-60">
          <View className="min-h-9 max-w-72 flex-row items-center gap-1.5 rounded-md border border-line bg-card px-2.5">
            {sign === '@' && <Avatar person={{login: value, avatarUrl}} />}
            <Text size="footnote" font="semibold">
              {sign === '@' ? value : `#${value}`}
            </Text>
            <Text
              size="footnote"
              tone="ink-soft"
              numberOfLines={1}
              className="shrink">
              {detail}
            </Text>
          </View>
        </Pressable>
      ))}
    </Toolbar>
  );
}
