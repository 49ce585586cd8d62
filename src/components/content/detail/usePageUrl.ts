import type {Content} from '../../../domain/content';
import {useDraftHome} from '../../../stores/projectItem/memberEntries';
import {useProject} from '../../../stores/records/recordStore';

/** The content's page on GitHub. A draft has only its project's. */
export function usePageUrl(content: Content): string | undefined {
  const project = useProject(useDraftHome(content)?.projectId);
  return content.url ?? project?.url;
}
