import {memo, useCallback, useDeferredValue, useMemo, useState} from 'react';
import {readRenderedImages} from '../../domain/markdown/images';
import {parseMarkdown} from '../../domain/markdown/parse';
import {useAccount} from '../../stores/scope';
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
  return (
    <MarkdownContext value={markdownContext}>
      <RenderedImagesContext value={images}>
        <Blocks blocks={blocks} onReadAll={hasMore ? readAll : undefined} />
      </RenderedImagesContext>
    </MarkdownContext>
  );
});
