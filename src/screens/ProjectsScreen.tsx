import {View} from 'react-native';
import {
  AccessNotice,
  COLUMN,
  ResourceAge,
  ResourceView,
  Screen,
  usePullToRefresh,
} from '../components/layout';
import {DirectoryList} from '../components/project';
import {projectDirectory} from '../stores/project/projectDirectory';
import {useResource} from '../stores/resource';
import {useAccount} from '../stores/scope';

function HiddenOrganizations() {
  const {readProjects, readOrganizations} = useAccount().access;

  return readProjects && !readOrganizations ? (
    <View className={`${COLUMN} pt-3`}>
      <AccessNotice
        title="Organization projects are hidden"
        detail="This sign-in doesn’t cover them."
        label="Grant access"
      />
    </View>
  ) : null;
}

export function ProjectsScreen() {
  const projects = useResource(projectDirectory, null);
  const refreshControl = usePullToRefresh(projects);
  return (
    <Screen
      tabRoot
      title="Projects"
      subtitle={<ResourceAge resource={projects} />}>
      {!projects.data?.organizations.length && <HiddenOrganizations />}
      <ResourceView resource={projects}>
        {directory => (
          <DirectoryList
            directory={directory}
            refreshControl={refreshControl}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
