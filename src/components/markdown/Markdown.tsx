import {memo, useCallback, useDeferredValue, useMemo, useState} from 'react';
import {holdsAnchor} from '../../domain/markdown/anchors';
import {readRenderedImages} from '../../domain/markdown/images';
import {parseMarkdown} from '../../domain/markdown/parse';
import {useAccount} from '../../stores/scope';
import {AnchorTarget, JumpContext, PendingJumpContext} from './anchors';
import {Blocks} from './Blocks';
import {
  RenderedImagesContext,
  MarkdownContext,
  type MarkdownContextValue,
} from './context';

interface MarkdownProps extends MarkdownContextValue {
  source: string;
  /** GitHub's rendering of the source, read only for its image addresses. */
  bodyHTML?: string;
  /** "owner/name" */
  repository?: string;
}

/** In characters. The rest of a longer body is read when it is asked for. */
const FIRST_READ = 10_000;
/** A screenful of a long body, so that its screen can open before the rest is drawn. */
const FIRST_GLANCE = 2_000;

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
  const [wanted, setWanted] = useState(FIRST_READ);
  const readAll = useCallback(() => setWanted(Infinity), []);
  const limit = useDeferredValue(
    wanted,
    source.length > FIRST_READ ? FIRST_GLANCE : undefined,
  );
  const {blocks, hasMore} = useMemo(
    () => parseMarkdown(source, {githubUrl, repository}, limit),
    [source, githubUrl, repository, limit],
  );
  const images = useMemo(() => readRenderedImages(bodyHTML), [bodyHTML]);
  const markdownContext = useMemo(
    () => ({url, onImageExpired, onToggleTask}),
    [url, onImageExpired, onToggleTask],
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
    (name: string) => {
      if (holdsAnchor(parseMarkdown(source, {githubUrl}).blocks, name)) {
        readAll();
        setAnchor(name);
        return true;
      }
      // As in a browser, these lead to the top when nothing has their name.
      const isTop = name === '' || name === 'top';
      setAnchor(isTop ? START : undefined);
      return isTop;
    },
    [source, githubUrl, readAll],
  );

  return (
    <MarkdownContext value={markdownContext}>
      <RenderedImagesContext value={images}>
        <JumpContext value={jumpTo}>
          <PendingJumpContext value={pendingJump}>
            <AnchorTarget anchors={[START]}>
              <Blocks
                blocks={blocks}
                onReadAll={hasMore ? readAll : undefined}
              />
            </AnchorTarget>
          </PendingJumpContext>
        </JumpContext>
      </RenderedImagesContext>
    </MarkdownContext>
  );
});
