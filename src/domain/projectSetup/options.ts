import {Failure} from '../failure';
import {isSameList, reinsert} from '../lists';
import type {FieldOption, OptionColor} from '../project';
import {nameKey} from '../text';

export const MAX_OPTIONS = 50;

export const OPTION_COLORS: OptionColor[] = [
  'BLUE',
  'GREEN',
  'YELLOW',
  'ORANGE',
  'RED',
  'PINK',
  'PURPLE',
  'GRAY',
];

/** An option in the editor. The id of a new one means nothing to GitHub. */
export interface EditedOption extends FieldOption {
  isNew?: boolean;
}

export interface DescribedOption extends FieldOption {
  description: string;
}

/** What GitHub takes. Without an id, it makes a new option. */
export type OptionInput = Omit<DescribedOption, 'id'> & {id?: string};

export interface OptionsEdit {
  /** The options as the person saw them. */
  base: readonly FieldOption[];
  edited: readonly EditedOption[];
}

export const newOption = (others: readonly EditedOption[]): EditedOption => ({
  id: `new ${Date.now()} ${others.length}`,
  isNew: true,
  name: '',
  color:
    OPTION_COLORS.find(color => others.every(it => it.color !== color)) ??
    'GRAY',
});

export const newOptionInput = ({name, color}: FieldOption): OptionInput => ({
  name: name.trim(),
  color,
  description: '',
});

export function optionsProblem(
  options: readonly {name: string}[],
): string | undefined {
  const keys = options.map(({name}) => nameKey(name));
  const twin = options.find(({name}, at) => keys.indexOf(nameKey(name)) < at);
  if (keys.length === 0) {
    return 'Add at least one option.';
  }
  if (keys.includes('')) {
    return 'Every option needs a name.';
  }
  if (keys.length > MAX_OPTIONS) {
    return `GitHub allows at most ${MAX_OPTIONS} options.`;
  }
  return twin && `There is already an option “${twin.name.trim()}”.`;
}

const idsOf = (options: readonly FieldOption[]) => options.map(({id}) => id);

const isReordered = ({base, edited}: OptionsEdit) =>
  !isSameList(idsOf(base), idsOf(edited.filter(({isNew}) => !isNew)));

/** The edit in words, a line for each change. */
export function describeOptionsEdit(edit: OptionsEdit): string[] {
  const lines = edit.edited.flatMap(({id, name: typed, color}) => {
    const name = typed.trim();
    const before = edit.base.find(option => option.id === id);
    return before
      ? [
          before.name.trim() !== name && `Rename “${before.name}” to “${name}”`,
          before.color !== color && `Make “${name}” ${color.toLowerCase()}`,
        ]
      : [`Add “${name}”`];
  });
  return [...lines, isReordered(edit) && 'Change the order'].filter(
    line => line !== false,
  );
}

/** GitHub's present list with the person's changes, so that what others changed meanwhile stands. */
export function mergeOptions(
  edit: OptionsEdit,
  present: readonly DescribedOption[],
): OptionInput[] {
  const merged = new Map<string, OptionInput>(present.map(it => [it.id, it]));
  for (const option of edit.edited) {
    const before = edit.base.find(({id}) => id === option.id);
    const held = merged.get(option.id);
    const name = option.name.trim();
    const changes = {
      ...(name !== before?.name.trim() && {name}),
      ...(option.color !== before?.color && {color: option.color}),
    };
    if (option.isNew) {
      merged.set(option.id, newOptionInput(option));
    } else if (held) {
      merged.set(option.id, {...held, ...changes});
    } else if (Object.keys(changes).length > 0) {
      throw new Failure('rejected', `Someone has deleted “${before?.name}”.`);
    }
  }

  const orders = [idsOf(present), idsOf(edit.edited)];
  const [leading = [], other = []] = isReordered(edit)
    ? orders.reverse()
    : orders;
  const options = other
    .reduce((ids, id) => reinsert(ids, id, other), leading)
    .flatMap(id => merged.get(id) ?? []);
  const problem = optionsProblem(options);
  if (problem) {
    throw new Failure('rejected', problem);
  }
  return options;
}
