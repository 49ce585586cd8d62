import {useEffect, useEffectEvent} from 'react';
import {useIsScreenFocused} from '../components/common';
import {
  ResourcePlaceholder,
  Screen,
  useRouter,
  type ScreenProps,
} from '../components/layout';
import {useAccountOffer} from '../components/links';
import type {
  FilesTarget,
  LinkTarget,
  ProjectTarget,
} from '../domain/links/linkTarget';
import {useNumberedContent} from '../stores/content/numberedContent';
import {showLinkedView, useLinkedProject} from '../stores/links/linkedProject';
import {noteOpened} from '../stores/project/openedProjects';
import {recordsOf} from '../stores/records/recordStore';
import type {LiveResource} from '../stores/resource';
import {useAccount} from '../stores/scope';

interface LookupProps<Data> {
  title: string;
  target: LinkTarget;
  resource: LiveResource<Data>;
  onFound(data: Data): void;
}

function Lookup<Data>({title, target, resource, onFound}: LookupProps<Data>) {
  const {data, failure} = resource;
  const offer = useAccountOffer(target, failure);
  const isDue = useIsScreenFocused() && data !== undefined;
  const moveOn = useEffectEvent(() => data && onFound(data));
  useEffect(() => {
    if (isDue) {
      moveOn();
    }
  }, [isDue]);
  return (
    <Screen title={title} bottomBar={offer}>
      <ResourcePlaceholder resource={resource} />
    </Screen>
  );
}

function ProjectLink({target}: {target: ProjectTarget}) {
  const account = useAccount();
  const {openScreen} = useRouter();
  return (
    <Lookup
      title={`${target.owner} project ${target.number}`}
      target={target}
      resource={useLinkedProject(target)}
      onFound={linked => {
        const {projectId} = linked;
        noteOpened(account, projectId);
        showLinkedView(account, linked, target);
        openScreen('Project', {projectId, item: target.item});
      }}
    />
  );
}

function FilesLink({target}: {target: FilesTarget}) {
  const account = useAccount();
  const {openScreen, replaceScreen} = useRouter();
  return (
    <Lookup
      title={`${target.repository} #${target.number}`}
      target={target}
      resource={useNumberedContent(target)}
      onFound={contentId => {
        replaceScreen('Item', {contentId});
        if (recordsOf(account).contents.get(contentId)?.kind !== 'issue') {
          openScreen('Files', {contentId});
        }
      }}
    />
  );
}

/** Stands in while a link's names are looked up, and says why if that fails. */
export function LinkScreen({route: {params}}: ScreenProps<'Link'>) {
  return params.kind === 'project' ? (
    <ProjectLink target={params} />
  ) : (
    <FilesLink target={params} />
  );
}
