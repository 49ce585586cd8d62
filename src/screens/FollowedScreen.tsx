import {EmptyState} from '../components/common';
import {Screen, useRouter} from '../components/layout';
import {AfterClaim, ProjectView} from '../components/projectView';
import {countOf} from '../domain/text';
import {useFollowedIds, useFollows} from '../stores/preferences/followsStore';

export function FollowedScreen() {
  const {openScreen} = useRouter();
  const projectIds = useFollowedIds();
  const isLoaded = useFollows(state => state.isLoaded);

  return projectIds.length > 0 ? (
    <ProjectView
      scope={{kind: 'followed'}}
      projectIds={projectIds}
      title="Followed"
      caption={countOf(projectIds.length, 'project')}
    />
  ) : (
    <Screen tabRoot title="Followed" subtitle={isLoaded && 'No projects yet'}>
      {isLoaded && (
        <AfterClaim>
          <EmptyState
            icon="star"
            title="Follow a project"
            detail="Items from every project you follow come together here."
            action={{
              label: 'Browse projects',
              onPress: () => openScreen('Projects'),
            }}
          />
        </AfterClaim>
      )}
    </Screen>
  );
}
