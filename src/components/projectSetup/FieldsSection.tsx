import {useState} from 'react';
import {disabledText} from '../../domain/disabledReason';
import type {Project, ProjectField} from '../../domain/project';
import {countOf} from '../../domain/text';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {useListsDisabledReason} from '../../stores/projectSetup/fieldSetup';
import {Row} from '../common';
import {Section} from '../planning/Section';
import {AddFieldSheet} from './AddFieldSheet';
import {AddSprint} from './AddSprint';
import {AddSprintSheet} from './AddSprintSheet';
import {OptionsSheet} from './OptionsSheet';
import {FIELD_TYPES} from './wording';

const NAMED_OPTIONS = 4;
const ADDING = {icon: 'plus', tone: 'brand-ink', trailingIcon: null} as const;

function contentsText({options, iterations, issueFieldId}: ProjectField) {
  const last = iterations.at(-1);
  if (issueFieldId) {
    return 'Set up by the organization';
  }
  if (last) {
    return `Up to ${last.title}`;
  }
  return options.length > NAMED_OPTIONS
    ? countOf(options.length, 'option')
    : options.map(({name}) => name).join(', ');
}

function SetupFieldRow({
  project,
  field,
}: {
  project: Project;
  field: ProjectField;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const reason = useListsDisabledReason(project, field);
  const {icon, label} = FIELD_TYPES[field.type];
  const hasList =
    !field.issueFieldId &&
    ['single_select', 'multi_select', 'iteration'].includes(field.type);
  const hint = disabledText(reason);
  const ListSheet = field.type === 'iteration' ? AddSprintSheet : OptionsSheet;
  const details = [
    label,
    contentsText(field),
    hasList && reason?.kind === 'takesNoIds' && hint,
  ];
  return (
    <>
      <Row
        icon={icon}
        label={field.name}
        detail={details.filter(Boolean).join(' · ')}
        disabled={hasList && Boolean(reason)}
        hint={hint}
        onPress={hasList ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <ListSheet
          project={project}
          field={field}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FieldsSection({project}: {project: Project}) {
  const [isAdding, setIsAdding] = useState(false);
  const reason = useProjectDisabledReason(project);
  return (
    <>
      <Section label="Fields">
        {project.fields.map(field => (
          <SetupFieldRow key={field.id} project={project} field={field} />
        ))}
        <Row
          {...ADDING}
          label="Add field"
          disabled={Boolean(reason)}
          hint={disabledText(reason)}
          onPress={() => setIsAdding(true)}
        />
        <AddSprint project={project}>
          {control => <Row {...ADDING} {...control} />}
        </AddSprint>
      </Section>
      {isAdding && (
        <AddFieldSheet project={project} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
