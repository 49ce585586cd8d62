import {OverviewButton} from '../components/planning';
import {useSideItem} from '../components/links';
import {FollowStar} from '../components/project';
import {ProjectView} from '../components/projectView';
import {useProjectSummary} from '../stores/projectItem/sync/projectItems';
import {type ScreenProps} from '../components/layout';

export function ProjectScreen({route}: ScreenProps<'Project'>) {
  const {projectId, item} = route.params;
  useSideItem(projectId, item);
  const project = useProjectSummary(projectId);
  return (
    <ProjectView
      scope={{kind: 'project', projectId}}
      projectIds={[projectId]}
      title={project?.title ?? 'Project'}
      caption={
        project?.closed ? `${project.ownerLogin} · Closed` : project?.ownerLogin
      }
      actions={
        project && (
          <>
            <OverviewButton projectId={projectId} />
            <FollowStar project={project} />
          </>
        )
      }
    />
  );
}
