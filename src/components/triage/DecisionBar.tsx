import {disabledText} from '../../domain/disabledReason';
import type {Candidate} from '../../domain/triage';
import {hasPicks, NO_PICKS} from '../../domain/triage/picks';
import {
  useDisabledReason,
  useProjectDisabledReason,
} from '../../stores/edit/disabledReasons';
import type {Triage} from '../../stores/triage/useTriage';
import {Button, ButtonRow} from '../common';

export function DecisionBar({
  triage,
  candidate,
}: {
  triage: Triage;
  candidate: Candidate;
}) {
  const {project} = triage.planning;
  const picks = triage.picks[candidate.content.id] ?? NO_PICKS;
  const addingReason = useProjectDisabledReason(project);
  const reason = useDisabledReason(candidate.item ? undefined : addingReason);
  return (
    <ButtonRow>
      <Button
        label="Skip"
        variant="secondary"
        onPress={() => triage.decide(project, candidate, {kind: 'skip'})}
        className="min-w-[45%] grow"
      />
      <Button
        label="Save and next"
        disabled={Boolean(reason) || (candidate.item && !hasPicks(picks))}
        hint={disabledText(reason)}
        onPress={() => triage.decide(project, candidate, {kind: 'save', picks})}
        className="min-w-[45%] grow"
      />
    </ButtonRow>
  );
}
