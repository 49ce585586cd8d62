import {Row} from '../common';
import {useRouter} from '../layout';

export function StatusUpdatesRow({projectId}: {projectId: string}) {
  const {openScreen} = useRouter();
  return (
    <Row
      icon="megaphone"
      label="Status updates"
      tone="ink"
      onPress={() => openScreen('StatusUpdates', {projectId})}
    />
  );
}
