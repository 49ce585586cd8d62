import {memo, useMemo} from 'react';
import {readRenderedImages} from '../../domain/markdown/images';
import {parseMarkdown} from '../../domain/markdown/parse';
import {useAccount} from '../../stores/scope';
import {Blocks} from './Blocks';
import {
  RenderedImagesContext,
  SurroundingsContext,
  type Surroundings,
} from './surroundings';

interface MarkdownProps extends Surroundings {
  source: string;
  /** GitHub's rendering of the source, read only for its image addresses. */
  bodyHTML?: string;
  /** "owner/name" */
  repository?: string;
}

export const Markdown = memo(function MarkdownBody({
  source,
  bodyHTML,
  repository,
  url,
  onImageExpired,
  onToggleTask,
}: MarkdownProps) {
  const githubUrl = useAccount().webUrl;
  const blocks = useMemo(
    () => parseMarkdown(source, {githubUrl, repository}),
    [source, githubUrl, repository],
  );
  const images = useMemo(() => readRenderedImages(bodyHTML), [bodyHTML]);
  const surroundings = useMemo(
    () => ({url, onImageExpired, onToggleTask}),
    [url, onImageExpired, onToggleTask],
  );
  return (
    <SurroundingsContext value={surroundings}>
      <RenderedImagesContext value={images}>
        <Blocks blocks={blocks} />
      </RenderedImagesContext>
    </SurroundingsContext>
  );
});
