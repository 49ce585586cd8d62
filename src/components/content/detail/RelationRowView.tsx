import {View} from 'react-native';
import {referenceOf, type Content} from '../../../domain/content';
import {
  Avatars,
  CardSlice,
  Pressable,
  ProgressBar,
  SectionLabel,
  Text,
} from '../../common';
import {
  contentLookOf,
  ContentSummary,
  hasPullRequestFacts,
  PullRequestFacts,
} from '../list';
import {useRouter} from '../../layout';
import type {RelationRow} from './detailRows';

function Progress({completed, total}: NonNullable<Content['subIssues']>) {
  return (
    <View className="flex-row items-center gap-2 px-0.5 pb-2">
      <ProgressBar
        label="Sub-issues completed"
        value={completed / total}
        className="w-20"
      />
      <Text size="caption" tone="ink-faint">{`${completed} of ${total}`}</Text>
    </View>
  );
}

function Related({content}: {content: Content}) {
  const {openScreen} = useRouter();
  const {id, title, assignees} = content;
  return (
    <Pressable
      role="button"
      aria-label={`${contentLookOf(content).label} ${referenceOf(content)}, ${title}`}
      onPress={() => openScreen('Item', {contentId: id})}
      className="px-3.5 py-3 active:bg-pressed">
      <ContentSummary content={content} corner={<Avatars people={assignees} />}>
        {hasPullRequestFacts(content) && <PullRequestFacts content={content} />}
      </ContentSummary>
    </Pressable>
  );
}

export function RelationRowView({row}: {row: RelationRow}) {
  return row.type === 'related' ? (
    <CardSlice first={row.first} last={row.last}>
      <Related content={row.content} />
    </CardSlice>
  ) : (
    <View className="flex-row items-end justify-between">
      <SectionLabel className="shrink">{row.title}</SectionLabel>
      {row.progress && <Progress {...row.progress} />}
    </View>
  );
}
