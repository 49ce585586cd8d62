import {useState} from 'react';
import {
  PULL_EVENT_LABELS,
  suggestOption,
  type PullEvent,
} from '../../domain/automation';
import {disabledText} from '../../domain/disabledReason';
import type {FieldOption} from '../../domain/project';
import {rulesTargetOf, useRules} from '../../stores/automation';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import {useIsPending} from '../../stores/edit/editStore';
import {Badge, OptionBadge, OptionDot, Picker, Row, Text} from '../common';
import {EVENT_ICONS} from './labels';

const NO_RULE = 'Don’t move';
const DELETED = 'Status deleted';

interface RuleRowProps {
  projectId: string;
  event: PullEvent;
  options: FieldOption[];
  statusOptionId?: string;
  /** The service found the option gone, though a cached project may still list it. */
  isFlagged: boolean;
}

export function RuleRow({
  projectId,
  event,
  options,
  statusOptionId,
  isFlagged,
}: RuleRowProps) {
  const [isPicking, setIsPicking] = useState(false);
  const disabledReason = useDisabledReason();
  const isSaving = useIsPending(rulesTargetOf(projectId), event);
  const setRule = useRules(state => state.setRule);

  const label = PULL_EVENT_LABELS[event];
  const choices = options.filter(({id}) => !isFlagged || id !== statusOptionId);
  const option = choices.find(({id}) => id === statusOptionId);
  const suggested = suggestOption(event, choices);
  const value = option?.name ?? (statusOptionId ? DELETED : NO_RULE);

  return (
    <>
      <Row
        icon={EVENT_ICONS[event]}
        label={label}
        aria-label={`${label}: ${value}`}
        busy={isSaving}
        disabled={Boolean(disabledReason)}
        hint={disabledText(disabledReason)}
        onPress={() => setIsPicking(true)}>
        {option && <OptionBadge option={option} />}
        {!option && statusOptionId ? <Badge label={value} tone="bad" /> : null}
        {!statusOptionId && <Text tone="ink-faint">{value}</Text>}
      </Row>
      {isPicking && (
        <Picker
          title="Move the item to"
          subtitle={`When a pull request is ${label.toLowerCase()}`}
          options={choices.map(choice => ({
            id: choice.id,
            label: choice.name,
            detail: choice === suggested ? 'Suggested' : undefined,
            leading: <OptionDot color={choice.color} />,
          }))}
          selected={option && [option.id]}
          clearLabel={statusOptionId && NO_RULE}
          onPick={([id]) => setRule({projectId, event}, id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
