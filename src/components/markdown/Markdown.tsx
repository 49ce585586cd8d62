import {memo, useCallback, useMemo, useState} from 'react';
import {holdsAnchor} from '../../domain/markdown/anchors';
import {readMarkdown} from '../../domain/markdown/parse';
import {runInSlices} from '../../domain/slices';
import {useAccount} from '../../stores/scope';
import {AnchorTarget, JumpContext, PendingJumpContext} from './anchors';
import {Blocks} from './Blocks';
import {
  IsReadingContext,
  MarkdownContext,
  RenderedImagesContext,
  SavingTasksContext,
  type MarkdownContextValue,
} from './context';
import {TextOutline} from './TextOutline';
import {useBlocks, useRenderedImages} from './useBody';
import {useSavingTasks} from './useSavingTasks';

interface MarkdownProps extends MarkdownContextValue {
  source: string;
  /** GitHub's rendering of the source, read only for its image addresses. */
  bodyHTML?: string;
  /** "owner/name" */
  repository?: string;
}

/** The anchor of the body as a whole. */
const START = '#';

export const Markdown = memo(function MarkdownBody({
  source,
  bodyHTML,
  repository,
  url,
  onImageExpired,
  onToggleTask,
}: MarkdownProps) {
  const githubUrl = useAccount().webUrl;
  const origin = useMemo(
    () => ({githubUrl, repository}),
    [githubUrl, repository],
  );
  const {blocks, hasMore, isReading, readAll} = useBlocks(source, origin);
  const images = useRenderedImages(bodyHTML);
  const {saving, toggle} = useSavingTasks(onToggleTask, isReading);
  const markdownContext = useMemo(
    () => ({url, onImageExpired, onToggleTask: toggle}),
    [url, onImageExpired, toggle],
  );

  const [anchor, setAnchor] = useState<string>();
  const pendingJump = useMemo(
    () =>
      anchor === undefined
        ? undefined
        : {anchor, end: () => setAnchor(undefined)},
    [anchor],
  );
  const jumpTo = useCallback(
    async (name: string, onMissing: () => void) => {
      const whole = await runInSlices(readMarkdown(source, origin));
      if (holdsAnchor(whole.blocks, name)) {
        readAll();
        setAnchor(name);
      } else if (name === '' || name === 'top') {
        // As in a browser, these lead to the top when nothing has their name.
        setAnchor(START);
      } else {
        onMissing();
      }
    },
    [source, origin, readAll],
  );

  if (!blocks) {
    // It is tall, so that a list doesn't mount rows which the text will push out of sight.
    return <TextOutline label="Loading the text" paragraphs={6} />;
  }
  return (
    <MarkdownContext value={markdownContext}>
      <RenderedImagesContext value={images}>
        <JumpContext value={jumpTo}>
          <PendingJumpContext value={pendingJump}>
            <AnchorTarget anchors={[START]}>
              <IsReadingContext value={isReading}>
                <SavingTasksContext value={saving}>
                  <Blocks
                    blocks={blocks}
                    onReadAll={hasMore ? readAll : undefined}
                  />
                </SavingTasksContext>
              </IsReadingContext>
            </AnchorTarget>
          </PendingJumpContext>
        </JumpContext>
      </RenderedImagesContext>
    </MarkdownContext>
  );
});
