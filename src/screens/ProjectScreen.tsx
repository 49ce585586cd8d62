import {FollowStar} from '../components/directory';
import {ProjectView} from '../components/projectView';
import type {ScreenProps} from '../navigation/routes';
import {useProjectSummary} from '../stores/sync/projectItems';

export function ProjectScreen({route}: ScreenProps<'Project'>) {
  const {projectId} = route.params;
  const project = useProjectSummary(projectId);
  return (
    <ProjectView
      scope={{kind: 'project', projectId}}
      projectIds={[projectId]}
      title={project?.title ?? 'Project'}
      caption={
        project?.closed ? `${project.ownerLogin} · Closed` : project?.ownerLogin
      }
      actions={project && <FollowStar project={project} />}
    />
  );
}
