import {ItemDetail} from '../components/detail';
import {ResourcePlaceholder, Screen} from '../components/layout';
import {referenceOf} from '../domain/content';
import {isNoAccess} from '../domain/failure';
import type {ScreenProps} from '../navigation/routes';
import {
  contentDetail,
  useNumberedContent,
  useShownContent,
} from '../stores/detail';
import {useResource} from '../stores/resource';

export function ItemScreen({route: {params}}: ScreenProps<'Item'>) {
  const isById = 'contentId' in params;
  const lookup = useNumberedContent(isById ? undefined : params);
  const {contentId, content} = useShownContent(
    isById ? params.contentId : lookup.data,
  );
  const detail = useResource(contentDetail, contentId);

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
