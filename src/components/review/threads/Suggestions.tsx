import {useMemo, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {languageOfPath} from '../../../domain/markdown/grammars';
import {linesOf, type DiffLine} from '../../../domain/review/diff';
import {replacedLines, type Extent} from '../../../domain/review/place';
import {Text} from '../../common';
import {SuggestionContext} from '../../markdown';
import {DiffLines} from '../diff/DiffLineView';

const asLines = (kind: DiffLine['kind'], texts: string[]) =>
  texts.map(text => ({kind, text}));

function Suggestion({place, code}: {place: Extent; code: string}) {
  const hunk = useMemo(
    () => ({
      language: languageOfPath(place.path),
      lines: [
        ...asLines('removed', replacedLines(place) ?? []),
        ...asLines('added', code ? linesOf(code) : []),
      ],
    }),
    [place, code],
  );
  return (
    <View className="overflow-hidden rounded-md border border-line">
      <Text
        size="caption"
        font="medium"
        tone="ink-soft"
        className="bg-panel px-2 py-1.5">
        Suggested change
      </Text>
      <DiffLines hunk={hunk} />
    </View>
  );
}

/** Has the Markdown inside it draw each suggestion as a diff of the place's lines. */
export function Suggestions({
  place,
  children,
}: PropsWithChildren<{place: Extent}>) {
  const render = useMemo(() => rendererFor(place), [place]);
  return <SuggestionContext value={render}>{children}</SuggestionContext>;
}

const rendererFor = (place: Extent) => (code: string) => (
  <Suggestion place={place} code={code} />
);
