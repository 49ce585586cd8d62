import {useMemo} from 'react';
import {changeCountOf} from '../../domain/standUp/pages';
import {usualSince} from '../../domain/standUp/since';
import {countOf} from '../../domain/text';
import type {Planning} from '../../stores/planning/usePlanning';
import {Row, Text} from '../common';
import {useRouter} from '../layout';

export function StandUpRow({planning}: {planning: Planning}) {
  const {openScreen} = useRouter();
  const count = useMemo(
    () => changeCountOf(planning, usualSince(planning.today)),
    [planning],
  );
  return (
    <Row
      icon="users"
      label="Stand-up"
      aria-label="Stand-up"
      tone="ink"
      hint={countOf(count, 'change')}
      onPress={() => openScreen('StandUp', {projectId: planning.project.id})}>
      {count > 0 && (
        <Text size="footnote" tone="ink-soft">
          {countOf(count, 'change')}
        </Text>
      )}
    </Row>
  );
}
