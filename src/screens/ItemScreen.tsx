import {useEffect} from 'react';
import {useIsScreenFocused} from '../components/common';
import {ItemDetail, TopBarActions} from '../components/content/detail';
import {
  ResourcePlaceholder,
  Screen,
  useRouter,
  type ScreenProps,
} from '../components/layout';
import {useAccountOffer} from '../components/links';
import {referenceOf} from '../domain/content';
import {isNoAccess} from '../domain/failure';
import type {ItemParams} from '../domain/routes';
import {contentDetail} from '../stores/content/contentDetail';
import {useNumberedContent} from '../stores/content/numberedContent';
import {useShownContent} from '../stores/content/shownContent';
import {useSteps, type Steps} from '../stores/navigation/itemLists';
import {useResource} from '../stores/resource';
import {useAccount} from '../stores/scope';
import {noteRecent} from '../stores/search/recentItems';

function Item({params, steps}: {params: ItemParams; steps?: Steps}) {
  const {goBack} = useRouter();
  const isById = 'contentId' in params;
  const lookup = useNumberedContent(isById ? undefined : params);
  const {contentId, content, isDraftGone} = useShownContent(
    isById ? params.contentId : lookup.data,
  );
  const detail = useResource(contentDetail, contentId);
  const read = contentId ? detail : lookup;
  const offer = useAccountOffer(
    isById ? undefined : {kind: 'item', ...params},
    read.failure,
  );

  const account = useAccount();
  const shownId = content?.id;
  useEffect(() => {
    if (shownId) {
      noteRecent(account, shownId);
    }
  }, [account, shownId]);

  const mustLeave = useIsScreenFocused() && isDraftGone;
  useEffect(() => {
    if (mustLeave) {
      goBack();
    }
  }, [mustLeave, goBack]);

  if (content && !(detail.failure && isNoAccess(detail.failure))) {
    return (
      <ItemDetail
        key={content.id}
        content={content}
        steps={steps}
        projectId={params.projectId}
        comment={params.comment}
      />
    );
  }
  const name = isById ? 'Item' : `${params.repository} #${params.number}`;
  return (
    <Screen
      title={content ? referenceOf(content) : name}
      bottomBar={offer}
      actions={<TopBarActions steps={steps} />}>
      <ResourcePlaceholder resource={read} />
    </Screen>
  );
}

export function ItemScreen({route: {params}}: ScreenProps<'Item'>) {
  const steps = useSteps(params.row);
  return <Item key={params.row?.key} params={params} steps={steps} />;
}
