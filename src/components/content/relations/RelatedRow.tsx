import clsx from 'clsx';
import {View} from 'react-native';
import {referenceOf, type Content} from '../../../domain/content';
import type {Relation} from '../../../domain/content/detail';
import {isBlocked} from '../../../domain/projectItem/attention';
import {Avatars, Fact, Pressable, Text} from '../../common';
import {useRouter} from '../../layout';
import {
  ContentIcon,
  contentLookOf,
  ContentSummary,
  hasPullRequestFacts,
  PullRequestFacts,
} from '../list';
import {BLOCKED} from '../list/blockedFact';
import {RelatedMenu} from './RelatedMenu';

/** One line where it can be, since an issue may have a hundred. */
function SubIssueSummary({parent, child}: {parent: Content; child: Content}) {
  return (
    <View className="flex-row items-center gap-2.5">
      <ContentIcon content={child} size={16} />
      <View className="flex-1 items-start">
        <Text numberOfLines={2} className="text-left">
          {child.title}
        </Text>
        {child.repository?.id !== parent.repository?.id && (
          <Text size="caption" tone="ink-faint" numberOfLines={1}>
            {referenceOf(child)}
          </Text>
        )}
        {isBlocked({content: child}) && <Fact {...BLOCKED} />}
      </View>
      <Avatars people={child.assignees} />
    </View>
  );
}

interface RelatedRowProps {
  issue: Content;
  relation: Relation;
  other: Content;
  ids: string[];
  projectId?: string;
}

export function RelatedRow({relation, projectId, ...pair}: RelatedRowProps) {
  const {openScreen} = useRouter();
  const {issue, other} = pair;
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={`${contentLookOf(other).label} ${referenceOf(other)}, ${other.title}`}
        onPress={() => openScreen('Item', {contentId: other.id, projectId})}
        className={clsx(
          'min-h-12 flex-1 justify-center py-3 pl-3.5 active:bg-pressed',
          relation === 'linked' && 'pr-3.5',
        )}>
        {relation === 'subIssues' ? (
          <SubIssueSummary parent={issue} child={other} />
        ) : (
          <ContentSummary
            content={other}
            corner={<Avatars people={other.assignees} />}>
            {hasPullRequestFacts(other) && <PullRequestFacts content={other} />}
          </ContentSummary>
        )}
      </Pressable>
      {relation !== 'linked' && <RelatedMenu {...pair} relation={relation} />}
    </View>
  );
}
