import {useCallback} from 'react';
import type {Content} from '../../../domain/content';
import type {Task} from '../../../domain/markdown/nodes';
import {contentDetail} from '../../../stores/content/contentDetail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {toggleContentTask} from '../../../stores/content/textEdits';
import {loaderOf, useResource} from '../../../stores/resource';
import {useAccount} from '../../../stores/scope';
import {Text} from '../../common';
import {Markdown, TextOutline} from '../../markdown';
import {usePageUrl} from './usePageUrl';

interface DescriptionProps {
  content: Content;
  /** What is above may still push it, so no box can be ticked yet. */
  mayMove?: boolean;
}

export function Description({content, mayMove}: DescriptionProps) {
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
      <TextOutline label="Loading the description" />
    );
  }
  return data.body.trim() ? (
    <Markdown
      source={data.body}
      bodyHTML={data.bodyHTML}
      repository={repository?.nameWithOwner}
      url={url}
      onImageExpired={reload}
      onToggleTask={disabledReason || mayMove ? undefined : tick}
    />
  ) : (
    <Text tone="ink-faint">No description</Text>
  );
}
