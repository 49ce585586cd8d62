import {NewItemForm, EditItemForm} from '../components/content/editor';
import {
  ResourcePlaceholder,
  SafeFrame,
  Screen,
  type ScreenProps,
} from '../components/layout';
import {contentDetail} from '../stores/content/contentDetail';
import {useShownContent} from '../stores/content/shownContent';
import {useResource} from '../stores/resource';
import {useUnsentText} from '../stores/unsentTextStore';

function ContentEditor({openedId}: {openedId: string}) {
  const {contentId, content} = useShownContent(openedId);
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
    <ContentEditor openedId={params.contentId} />
  ) : (
    <NewItemForm {...params} />
  );
}
