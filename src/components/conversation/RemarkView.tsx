import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {loginOf} from '../../domain/content';
import type {Remark} from '../../domain/conversation';
import {shortTimeAgo} from '../../domain/timeAgo';
import {refreshRemark, toggleRemarkTask} from '../../stores/conversation';
import {useIsOnline} from '../../stores/deviceStore';
import {useAccount} from '../../stores/scope';
import {Avatar, Fact, Text, useNow} from '../common';
import {DiffExcerpt} from '../diff';
import {Disclosure, Markdown} from '../markdown';
import {RemarkMenu} from './RemarkMenu';
import {VERDICT_LOOKS} from './verdictLooks';

interface RemarkProps {
  remark: Remark;
  contentId: string;
  repository?: string;
}

function Byline({
  remark: {author, createdAt, isEdited, verdict},
}: {
  remark: Remark;
}) {
  const age = shortTimeAgo(createdAt, useNow());
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1.5">
      <Text size="footnote" font="semibold" numberOfLines={1}>
        {loginOf(author)}
      </Text>
      {verdict && <Fact {...VERDICT_LOOKS[verdict]} />}
      <Text size="caption" tone="ink-faint">
        {isEdited ? `${age} · edited` : age}
      </Text>
    </View>
  );
}

function RemarkBody({remark, contentId, repository}: RemarkProps) {
  const account = useAccount();
  const mayTick = useIsOnline() && remark.canUpdate;
  return (
    <Markdown
      source={remark.body}
      bodyHTML={remark.bodyHTML}
      repository={repository}
      url={remark.url}
      onImageExpired={() => refreshRemark(account, contentId, remark)}
      onToggleTask={
        mayTick
          ? task => toggleRemarkTask(account, contentId, remark, task)
          : undefined
      }
    />
  );
}

export const RemarkView = memo(function RemarkCard(props: RemarkProps) {
  const {remark, contentId} = props;
  const {place, hiddenAs} = remark;
  return (
    <View role="article" className={clsx(place?.replyToId && 'pl-5')}>
      {place && !place.replyToId && <DiffExcerpt place={place} />}
      <View className="flex-row items-center gap-2 pl-3.5 pr-1">
        <Avatar person={remark.author} size={22} />
        <Byline remark={remark} />
        <RemarkMenu remark={remark} contentId={contentId} />
      </View>
      {remark.body ? (
        <View className="px-3.5 pb-3">
          {hiddenAs ? (
            <Disclosure summary={`Hidden as ${hiddenAs}`}>
              <RemarkBody {...props} />
            </Disclosure>
          ) : (
            <RemarkBody {...props} />
          )}
        </View>
      ) : null}
    </View>
  );
});
