import {useContext, useDeferredValue, useMemo} from 'react';
import {Text as NativeText, ScrollView, View} from 'react-native';
import {highlight, type CodeRole} from '../../domain/markdown/highlight';
import type {Code} from '../../domain/markdown/nodes';
import {Text} from '../common';
import {MarkdownContext} from './context';
import {OpenOnGitHub} from './OpenOnGitHub';

const ROLE_CLASSES: Record<CodeRole, string> = {
  keyword: 'text-brand-ink',
  string: 'text-good',
  value: 'text-caution',
  name: 'text-link',
  comment: 'text-ink-faint',
  removed: 'text-bad',
};

/** What GitHub draws, and the app shows as source. */
const DRAWINGS = new Map([
  ['mermaid', 'Mermaid diagram'],
  ['math', 'Formula'],
  ['geojson', 'Map'],
  ['topojson', 'Map'],
  ['stl', '3D model'],
]);

const coloured = ({content, language}: Code) =>
  highlight(content, language).map(({text, role}, index) =>
    role ? (
      <NativeText key={index} className={ROLE_CLASSES[role]}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );

export function CodeBlock({node}: {node: Code}) {
  const {url} = useContext(MarkdownContext);
  // The first frame shows plain code; the colours follow when there is time.
  const hasTime = useDeferredValue(true, false);
  const code = useMemo(
    () => (hasTime ? coloured(node) : node.content),
    [hasTime, node],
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
