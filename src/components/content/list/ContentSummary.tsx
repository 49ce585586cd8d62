import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {useUnsavedEdit} from '../../../stores/content/unsavedEdits';
import {Fact, Text} from '../../common';
import {ContentIcon} from './ContentIcon';

interface ContentSummaryProps {
  content: Content;
  /** The end of the first line: a time, avatars or a spinner. */
  corner?: ReactNode;
  titleLines?: number;
  /** Badges and facts, which wrap under the title. */
  children?: ReactNode;
}

/** A long repository name gives way, so that the number always shows. */
function Reference({content: {repository, number}}: {content: Content}) {
  return (
    <View className="flex-1 flex-row">
      <Text
        size="caption"
        tone="ink-faint"
        numberOfLines={1}
        ellipsizeMode="middle"
        className="shrink">
        {repository?.nameWithOwner ?? 'Draft'}
      </Text>
      {repository && (
        <Text size="caption" tone="ink-faint">{` #${number}`}</Text>
      )}
    </View>
  );
}

/** The inside of every row and card. It has no padding and takes no presses. */
export function ContentSummary({
  content,
  corner,
  titleLines = 3,
  children,
}: ContentSummaryProps) {
  const unsavedEdit = useUnsavedEdit(content.id);
  return (
    <View className="shrink grow gap-0.5">
      <View className="min-h-5 flex-row items-center gap-1.5">
        <ContentIcon content={content} />
        <Reference content={content} />
        {unsavedEdit && <Fact icon="pencil" label="Unsaved" tone="caution" />}
        {corner}
      </View>
      <Text font="medium" numberOfLines={titleLines} className="text-left">
        {content.title}
      </Text>
      {Children.toArray(children).length > 0 && (
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {children}
        </View>
      )}
    </View>
  );
}
