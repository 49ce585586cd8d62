import {NewItemForm, RevisionForm} from '../components/editor';
import {ResourcePlaceholder, SafeFrame, Screen} from '../components/layout';
import type {ScreenProps} from '../navigation/routes';
import {contentDetail} from '../stores/detail';
import {useContent} from '../stores/records/recordStore';
import {useResource} from '../stores/resource';
import {useUnsentText} from '../stores/unsentTextStore';

function ContentEditor({contentId}: {contentId: string}) {
  const content = useContent(contentId);
  const detail = useResource(contentDetail, contentId);
  return content && detail.data ? (
    <RevisionForm content={content} detail={detail.data} />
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
