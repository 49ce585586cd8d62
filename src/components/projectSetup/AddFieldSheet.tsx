import {useState} from 'react';
import {View} from 'react-native';
import {today} from '../../domain/calendar';
import type {FieldType, Project} from '../../domain/project';
import {nextIteration} from '../../domain/projectSetup/iterations';
import {
  newOptionInput,
  optionsProblem,
  type EditedOption,
} from '../../domain/projectSetup/options';
import {nameKey} from '../../domain/text';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {addField} from '../../stores/projectSetup/fieldSetup';
import {useAccount} from '../../stores/scope';
import {Chip, TextField} from '../common';
import {FormSheet} from './FormSheet';
import {IterationForm} from './IterationForm';
import {OptionsEditor} from './OptionsEditor';
import {useSubmit} from './useSubmit';
import {FIELD_TYPES} from './wording';

export function AddFieldSheet({
  project,
  onClose,
}: {
  project: Project;
  onClose(): void;
}) {
  const account = useAccount();
  const [name, setName] = useState('');
  const [type, setType] = useState<FieldType>('text');
  const [options, setOptions] = useState<EditedOption[]>([]);
  const [first, setFirst] = useState(() => nextIteration([], today()));
  const {isBusy, failure, submit} = useSubmit(onClose);

  const isSelect = type === 'single_select' || type === 'multi_select';
  const isIteration = type === 'iteration';
  const isTaken =
    !isBusy && project.fields.some(it => nameKey(it.name) === nameKey(name));
  const title = first.title.trim();
  const isComplete =
    name.trim() &&
    !(isSelect && optionsProblem(options)) &&
    (!isIteration || title);
  const lists = {
    type,
    options: isSelect ? options.map(newOptionInput) : [],
    iterations: isIteration ? [{...first, title}] : [],
  };

  return (
    <FormSheet
      title="Add field"
      subtitle={project.title}
      action={{
        label: 'Add field',
        busy: isBusy,
        disabled: !isComplete || isTaken,
        onPress: () =>
          submit(
            addField(account, {project, name, lists}),
            `Added ${name.trim()}`,
          ),
      }}
      disabledReason={useProjectDisabledReason(project)}
      failure={failure}
      hasChanges={name !== '' || options.length > 0}
      onClose={onClose}>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        autoFocus
        error={isTaken ? 'Another field has this name.' : undefined}
      />
      <View
        role="group"
        aria-label="Type"
        className="flex-row flex-wrap gap-x-2">
        {(Object.keys(FIELD_TYPES) as FieldType[]).map(it => (
          <Chip
            key={it}
            {...FIELD_TYPES[it]}
            selected={it === type}
            onPress={() => setType(it)}
          />
        ))}
      </View>
      {isSelect && <OptionsEditor options={options} onChange={setOptions} />}
      {isIteration && (
        <IterationForm
          titleLabel="First iteration"
          iteration={first}
          onChange={setFirst}
        />
      )}
    </FormSheet>
  );
}
