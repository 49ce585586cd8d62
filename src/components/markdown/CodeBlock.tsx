import {useContext, useDeferredValue, useMemo} from 'react';
import {Text as NativeText, ScrollView, View} from 'react-native';
import {highlight} from '../../domain/markdown/highlight';
import type {Code} from '../../domain/markdown/nodes';
import {useColors} from '../../theme';
import {Text} from '../common';
import {CODE_COLORS} from './codeColors';
import {MarkdownContext, SuggestionContext} from './context';
import {OpenOnGitHub} from './OpenOnGitHub';

/** What GitHub draws, and the app shows as source. */
const DRAWINGS = new Map([
  ['mermaid', 'Mermaid diagram'],
  ['math', 'Formula'],
  ['geojson', 'Map'],
  ['topojson', 'Map'],
  ['stl', '3D model'],
]);

const coloured = (
  {content, language}: Code,
  colors: ReturnType<typeof useColors>,
) =>
  highlight(content, language).map(({text, role}, index) =>
    role ? (
      <NativeText key={index} style={{color: colors[CODE_COLORS[role]]}}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );

export function CodeBlock({node}: {node: Code}) {
  const renderSuggestion = useContext(SuggestionContext);
  return renderSuggestion && node.language === 'suggestion' ? (
    renderSuggestion(node.content)
  ) : (
    <Source node={node} />
  );
}

function Source({node}: {node: Code}) {
  const colors = useColors();
  const {url} = useContext(MarkdownContext);
  // The first frame shows plain code; the colours follow when there is time.
  const hasTime = useDeferredValue(true, false);
  const code = useMemo(
    () => (hasTime ? coloured(node, colors) : node.content),
    [hasTime, node, colors],
  );
  const drawing = DRAWINGS.get(node.language);
  return (
    <View className="overflow-hidden rounded-md border border-line bg-panel">
      {drawing && (
        <View className="min-h-9 flex-row flex-wrap items-center justify-between border-b border-line pl-3">
          <Text size="footnote" font="medium" tone="ink-faint">
            {drawing}
          </Text>
          <OpenOnGitHub url={url} />
        </View>
      )}
      <ScrollView horizontal tabIndex={0} contentContainerClassName="p-3">
        <Text selectable size="footnote" font="mono">
          {code}
        </Text>
      </ScrollView>
    </View>
  );
}
