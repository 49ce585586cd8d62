import {countOf} from '../../domain/text';
import type {Planning} from '../../stores/planning/usePlanning';
import {useTriageMatches} from '../../stores/triage/useTriage';
import {Row, Text} from '../common';
import {useRouter} from '../layout';

export function TriageRow({planning}: {planning: Planning}) {
  const {openScreen} = useRouter();
  const count = useTriageMatches(planning).found.matches.length;
  const waiting = count > 0 ? countOf(count, 'item') : undefined;
  return (
    <Row
      icon="inbox"
      label="Triage"
      aria-label="Triage"
      hint={waiting}
      tone="ink"
      onPress={() => openScreen('Triage', {projectId: planning.project.id})}>
      {waiting && (
        <Text size="footnote" tone="ink-soft">
          {waiting}
        </Text>
      )}
    </Row>
  );
}
