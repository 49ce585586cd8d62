import {IconButton} from '../../common';
import {useRouter} from '../../layout';

export function OverviewButton({projectId}: {projectId: string}) {
  const {openScreen} = useRouter();
  return (
    <IconButton
      icon="chart-line"
      label="Overview"
      onPress={() => openScreen('Overview', {projectId})}
    />
  );
}
