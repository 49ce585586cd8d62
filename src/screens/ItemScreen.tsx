import {useEffect} from 'react';
import {useIsScreenFocused} from '../components/common';
import {ItemDetail} from '../components/detail';
import {ResourcePlaceholder, Screen} from '../components/layout';
import {referenceOf} from '../domain/content';
import {isNoAccess} from '../domain/failure';
import {goBack, type ScreenProps} from '../navigation/routes';
import {
  contentDetail,
  useNumberedContent,
  useShownContent,
} from '../stores/detail';
import {useResource} from '../stores/resource';

export function ItemScreen({route: {params}}: ScreenProps<'Item'>) {
  const isById = 'contentId' in params;
  const lookup = useNumberedContent(isById ? undefined : params);
  const {contentId, content, isDraftGone} = useShownContent(
    isById ? params.contentId : lookup.data,
  );
  const detail = useResource(contentDetail, contentId);

  const mustLeave = useIsScreenFocused() && isDraftGone;
  useEffect(() => {
    if (mustLeave) {
      goBack();
    }
  }, [mustLeave]);

  if (content && !(detail.failure && isNoAccess(detail.failure))) {
    return <ItemDetail key={content.id} content={content} />;
  }
  const name = isById ? 'Item' : `${params.repository} #${params.number}`;
  return (
    <Screen title={content ? referenceOf(content) : name}>
      <ResourcePlaceholder resource={contentId ? detail : lookup} />
    </Screen>
  );
}
