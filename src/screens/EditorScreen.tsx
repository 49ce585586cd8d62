import {NewItemForm, EditItemForm} from '../components/content/editor';
import {
  ResourcePlaceholder,
  SafeFrame,
  Screen,
  type ScreenProps,
} from '../components/layout';
import {contentDetail} from '../stores/content/contentDetail';
import {useContent} from '../stores/records/recordStore';
import {useResource} from '../stores/resource';
import {useUnsentText} from '../stores/unsentTextStore';

function ContentEditor({contentId}: {contentId: string}) {
  const content = useContent(contentId);
  const detail = useResource(contentDetail, contentId);
  return content && detail.data ? (
    <EditItemForm content={content} detail={detail.data} />
  ) : (
    <Screen title="Edit">
      <ResourcePlaceholder resource={detail} />
    </Screen>
  );
}

export function EditorScreen({route: {params}}: ScreenProps<'Editor'>) {
  if (!useUnsentText(state => state.isLoaded)) {
    return <SafeFrame />;
  }
  return params.mode === 'edit' ? (
    <ContentEditor contentId={params.contentId} />
  ) : (
    <NewItemForm {...params} />
  );
}
