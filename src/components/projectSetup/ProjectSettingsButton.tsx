import {IconButton} from '../common';
import {useRouter} from '../layout';

export function ProjectSettingsButton({projectId}: {projectId: string}) {
  const {openScreen} = useRouter();
  return (
    <IconButton
      icon="settings"
      label="Project settings"
      onPress={() => openScreen('ProjectSettings', {projectId})}
    />
  );
}
