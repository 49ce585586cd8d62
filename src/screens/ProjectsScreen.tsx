import {View} from 'react-native';
import {Notice} from '../components/common';
import {DirectoryList} from '../components/directory';
import {
  COLUMN,
  ResourceAge,
  ResourceView,
  Screen,
  usePullToRefresh,
} from '../components/layout';
import {useDevice} from '../stores/deviceStore';
import {projectDirectory} from '../stores/projectDirectory';
import {useResource} from '../stores/resource';
import {useAccount} from '../stores/scope';
import {useSignIn} from '../stores/signInStore';

function HiddenOrganizations() {
  const {readProjects, readOrganizations} = useAccount().access;
  const restart = useSignIn(state => state.restart);
  const isOnline = useDevice(state => state.isOnline);
  return readProjects && !readOrganizations ? (
    <View className={`${COLUMN} pt-3`}>
      <Notice
        title="Organization projects are hidden"
        detail="This sign-in doesn’t cover them."
        action={
          isOnline ? {label: 'Grant access', onPress: restart} : undefined
        }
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
