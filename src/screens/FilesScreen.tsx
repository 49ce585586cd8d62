import {useState} from 'react';
import {IconButton} from '../components/common';
import {
  ResourceAge,
  ResourceView,
  Screen,
  type ScreenProps,
} from '../components/layout';
import {ChangesView, ReviewBar, useChanges} from '../components/review';
import {referenceOf} from '../domain/content';
import {withCommas} from '../domain/text';
import {useContent} from '../stores/records/recordStore';
import {useIsWide} from '../theme';

export function FilesScreen({route}: ScreenProps<'Files'>) {
  const {contentId} = route.params;
  const content = useContent(contentId);
  const {whole, status, viewedCount} = useChanges(contentId);
  const isWide = useIsWide();
  const [wantsSplit, setWantsSplit] = useState(true);
  const [isListing, setIsListing] = useState(false);
  const fileCount = whole.data?.fileCount ?? 0;
  const prefix =
    viewedCount && fileCount
      ? `#${content?.number} · ${withCommas(viewedCount)} of ${withCommas(fileCount)} viewed`
      : content && referenceOf(content);
  return (
    <Screen
      title="Files changed"
      subtitle={<ResourceAge resource={whole} prefix={content && prefix} />}
      actions={
        <>
          {isWide && (
            <IconButton
              icon={wantsSplit ? 'rows-2' : 'columns-2'}
              label={wantsSplit ? 'One column' : 'Side by side'}
              showLabel
              onPress={() => setWantsSplit(!wantsSplit)}
            />
          )}
          <IconButton
            icon="list-tree"
            label="Go to file"
            showLabel={isWide}
            disabled={fileCount === 0}
            onPress={() => setIsListing(true)}
          />
        </>
      }
      bottomBar={content && whole.data && <ReviewBar content={content} />}>
      <ResourceView resource={content ? whole : {...whole, data: undefined}}>
        {changes =>
          content && (
            <ChangesView
              content={content}
              changes={changes}
              resource={whole}
              status={status}
              isSplit={isWide && wantsSplit}
              onCloseFileList={
                isListing ? () => setIsListing(false) : undefined
              }
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
