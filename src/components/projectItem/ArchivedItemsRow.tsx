import {Row} from '../common';
import {useRouter} from '../layout';

export function ArchivedItemsRow({projectId}: {projectId: string}) {
  const {openScreen} = useRouter();
  return (
    <Row
      icon="archive"
      label="Archived items"
      tone="ink"
      onPress={() => openScreen('ArchivedItems', {projectId})}
    />
  );
}
