import {choiceName} from '../../domain/content/detail';
import type {DisabledReason} from '../../domain/disabledReason';
import {toggled, union} from '../../domain/lists';
import type {FieldValue, ProjectField} from '../../domain/project';
import {
  choiceIdsOf,
  choiceValue,
  namedValuesOf,
} from '../../domain/project/fieldValues';
import {usualRepositories} from '../../domain/repository';
import type {Candidate} from '../../domain/triage';
import {
  exceptMembers,
  includesMember,
  pickedMembers,
  pickedValue,
  withMembers,
  withValue,
  type ListName,
  type Members,
  type Picks,
} from '../../domain/triage/picks';
import type {PlannedItems} from '../../stores/planning/usePlanning';
import {Avatar, LabelDot, OptionDot} from '../common';
import {PropertyPicker} from '../content/properties';
import {FieldValuePicker} from '../project/fields';
import {ChoiceSection} from './ChoiceSection';
import {useLoads} from './useLoads';

interface SectionProps {
  candidate: Candidate;
  picks: Picks;
  disabledReason?: DisabledReason;
  onChange(picks: Picks): void;
}

export function FieldSection({
  field,
  usualIds,
  candidate,
  picks,
  disabledReason,
  onChange,
}: SectionProps & {field: ProjectField; usualIds: string[]}) {
  const value = pickedValue(picks, candidate, field);
  const chosen = choiceIdsOf(value);
  const shownIds = union(
    usualIds,
    chosen,
    choiceIdsOf(candidate.item?.fieldValues[field.id]),
  );
  const all = namedValuesOf(field);
  const shown = all.filter(({id}) => shownIds.includes(id));
  const pick = (picked?: FieldValue) =>
    onChange(withValue(picks, candidate, field, picked));
  const keptBeside = (id: string) =>
    chosen.filter(other => other === id || field.type === 'multi_select');

  return (
    <ChoiceSection
      name={field.name}
      disabledReason={disabledReason}
      chips={shown.map(({id, name}) => {
        const color = field.options.find(option => option.id === id)?.color;
        return {
          label: name,
          leading: color && <OptionDot color={color} />,
          selected: chosen.includes(id),
          onPress: () =>
            pick(choiceValue(field.type, toggled(keptBeside(id), id))),
        };
      })}
      renderPicker={
        shown.length < all.length
          ? onClose => (
              <FieldValuePicker
                field={field}
                value={value}
                onPick={pick}
                onClose={onClose}
              />
            )
          : undefined
      }
    />
  );
}

/** The chips and the picker's props for assignees or labels. The item's unusual ones come first. */
function listControls<List extends ListName>(
  {candidate: {content}, picks, onChange}: SectionProps,
  list: List,
  usual: Members[List][],
) {
  const chosen = pickedMembers(picks, content, list);
  const shown = [
    ...exceptMembers([...chosen, ...picks.lists[list].removed], usual),
    ...usual,
  ];
  const onPick = (wanted: Members[List][]) =>
    onChange(withMembers(picks, content, list, wanted));
  function chipOf(member: Members[List]) {
    const selected = includesMember(chosen, member);
    const others = exceptMembers(chosen, [member]);
    return {
      label: choiceName(member),
      selected,
      onPress: () => onPick(selected ? others : [...others, member]),
    };
  }
  return {
    shown,
    chipOf,
    picker: {
      property: list,
      pinned: shown,
      selectedNames: chosen.map(choiceName),
      onPick,
    },
  };
}

export function AssigneeSection({
  planning,
  usual,
  ...props
}: SectionProps & {planning: PlannedItems; usual: Members['assignees'][]}) {
  const {kind, repository} = props.candidate.content;
  const isOffered = ({isBot}: Members['assignees']) =>
    !isBot || kind !== 'draft';
  const {shown, chipOf, picker} = listControls(
    props,
    'assignees',
    usual.filter(isOffered),
  );
  const loads = useLoads(planning, props.candidate, props.picks);
  return (
    <ChoiceSection
      name="Assignees"
      note={loads.note}
      disabledReason={props.disabledReason}
      chips={shown.map(person => ({
        ...chipOf(person),
        leading: <Avatar person={person} size={20} />,
        detail: loads.of(person.id),
        hint: `${loads.note}: ${loads.of(person.id)}`,
      }))}
      renderPicker={onClose => (
        <PropertyPicker
          {...picker}
          repositoryId={
            (repository ?? usualRepositories(planning.entries)[0])?.id
          }
          isOffered={isOffered}
          onClose={onClose}
        />
      )}
    />
  );
}

export function LabelSection({
  usual,
  ...props
}: SectionProps & {usual: Members['labels'][]}) {
  const {shown, chipOf, picker} = listControls(props, 'labels', usual);
  return (
    <ChoiceSection
      name="Labels"
      disabledReason={props.disabledReason}
      chips={shown.map(label => ({
        ...chipOf(label),
        leading: <LabelDot color={label.color} />,
      }))}
      renderPicker={onClose => (
        <PropertyPicker
          {...picker}
          repositoryId={props.candidate.content.repository?.id}
          onClose={onClose}
        />
      )}
    />
  );
}
