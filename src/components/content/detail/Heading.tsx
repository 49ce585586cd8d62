import {View} from 'react-native';
import {loginOf, type Content, type StateReason} from '../../../domain/content';
import type {Detail} from '../../../domain/content/detail';
import {isBlocked} from '../../../domain/projectItem/attention';
import {timeAgo} from '../../../domain/timeAgo';
import {contentDetail} from '../../../stores/content/contentDetail';
import {useResource} from '../../../stores/resource';
import {
  Avatar,
  Badge,
  IconButton,
  isRightToLeft,
  StateBadge,
  Text,
  useNow,
} from '../../common';
import {useOpenLink} from '../../markdown';
import {ItemMenu} from './ItemMenu';
import {UnsavedEditNotice} from './UnsavedEditNotice';
import {usePageUrl} from './usePageUrl';

const CLOSING_LABELS: Partial<Record<StateReason, string>> = {
  not_planned: 'Closed as not planned',
  duplicate: 'Closed as duplicate',
};

function Byline({
  detail: {author, createdAt},
  verb,
}: {
  detail: Detail;
  verb: string;
}) {
  return (
    <>
      <Avatar person={author} />
      <Text size="footnote" tone="ink-faint" className="-my-1 shrink">
        <Text size="footnote" font="medium" tone="ink-soft">
          {loginOf(author)}
        </Text>
        {` ${verb} ${timeAgo(createdAt, useNow())}`}
      </Text>
    </>
  );
}

export function Heading({content}: {content: Content}) {
  const {id, kind, title, state, stateReason} = content;
  const detail = useResource(contentDetail, id).data;
  const url = usePageUrl(content);
  const openLink = useOpenLink();
  const closedAs =
    state === 'closed' && stateReason && CLOSING_LABELS[stateReason];
  return (
    <View className="pt-4">
      <UnsavedEditNotice contentId={id} />
      <Text
        role="heading"
        selectable
        size="title"
        font="bold"
        className={isRightToLeft(title) ? 'text-right' : 'text-left'}>
        {title}
      </Text>
      <View className="-mr-2.5 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5 py-2">
          {closedAs ? (
            <Badge label={closedAs} />
          ) : (
            <StateBadge state={state} kind={kind} />
          )}
          {isBlocked({content}) && <Badge label="Blocked" tone="bad" />}
          {/* The byline comes late, so the badges alone decide which line it gets. */}
          <View className="min-h-5 min-w-[184px] flex-1 flex-row items-center gap-1.5">
            {detail && (
              <Byline
                detail={detail}
                verb={kind === 'draft' ? 'added' : 'opened'}
              />
            )}
          </View>
        </View>
        {url ? (
          <IconButton
            icon="external-link"
            label="Open on GitHub"
            variant="plain"
            onPress={() => openLink({url})}
          />
        ) : null}
        <ItemMenu content={content} />
      </View>
    </View>
  );
}
