import {useCallback} from 'react';
import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import type {Task} from '../../../domain/markdown/nodes';
import {contentDetail} from '../../../stores/content/contentDetail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {toggleContentTask} from '../../../stores/content/textEdits';
import {loaderOf, useResource} from '../../../stores/resource';
import {useAccount} from '../../../stores/scope';
import {Text} from '../../common';
import {Markdown} from '../../markdown';
import {usePageUrl} from './usePageUrl';

function TextOutline() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the description"
      className="gap-3 py-1.5">
      <View className="h-3 w-full rounded-full bg-pressed" />
      <View className="h-3 w-11/12 rounded-full bg-pressed" />
      <View className="h-3 w-3/5 rounded-full bg-pressed" />
    </View>
  );
}

export function Description({content}: {content: Content}) {
  const {id, repository} = content;
  const account = useAccount();
  const {data, failure} = useResource(contentDetail, id);
  const disabledReason = useContentDisabledReason(content, 'text');
  const url = usePageUrl(content);
  const tick = useCallback(
    (task: Task) => toggleContentTask(account, id, task),
    [account, id],
  );
  const reload = useCallback(
    () => loaderOf(account, contentDetail, id).load('background'),
    [account, id],
  );

  if (!data) {
    return failure ? (
      <Text tone="ink-faint">
        {failure.kind === 'offline'
          ? 'Offline — no saved description'
          : 'The description couldn’t be loaded'}
      </Text>
    ) : (
      <TextOutline />
    );
  }
  return data.body.trim() ? (
    <Markdown
      source={data.body}
      bodyHTML={data.bodyHTML}
      repository={repository?.nameWithOwner}
      url={url}
      onImageExpired={reload}
      onToggleTask={disabledReason ? undefined : tick}
    />
  ) : (
    <Text tone="ink-faint">No description</Text>
  );
}
