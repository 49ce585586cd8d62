import {
  ResourceAge,
  ResourceView,
  Screen,
  type ScreenProps,
} from '../components/layout';
import {ChangesView, ReviewButton} from '../components/review';
import {referenceOf} from '../domain/content';
import {useContent} from '../stores/records/recordStore';
import {useResource} from '../stores/resource';
import {changes} from '../stores/review/review';

export function FilesScreen({route}: ScreenProps<'Files'>) {
  const {contentId} = route.params;
  const content = useContent(contentId);
  const resource = useResource(changes, contentId);
  return (
    <Screen
      title="Files changed"
      subtitle={
        <ResourceAge
          resource={resource}
          prefix={content && referenceOf(content)}
        />
      }
      bottomBar={
        content && resource.data && <ReviewButton content={content} />
      }>
      <ResourceView resource={resource}>
        {data => (
          <ChangesView
            contentId={contentId}
            changes={data}
            resource={resource}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
