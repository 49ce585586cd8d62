import type {Rename} from '../query/renaming';
import {qualifierOf} from '../query/subject';
import {distinctByName} from '../text';
import {arrangementKey, type Arrangeable} from './arrangement';
import {fieldNamesIn} from './grouping';
import type {NamedRef, ViewConfig} from './viewConfig';

interface Arranged extends Partial<ViewConfig> {
  /** By group key, which begins with the field's name. */
  collapsed?: Record<string, boolean>;
}

/** Renames the fields that a view is arranged or folded by and knows by name alone. With none to rename, it returns the same object. */
export function withRenamedFields<View extends Arranged>(
  view: View,
  rename: Rename,
): View {
  let isChanged = false;
  function renamedRef(ref: NamedRef): NamedRef {
    const [name = ref.name] = ref.id
      ? []
      : rename(ref.name, {
          qualifier: qualifierOf(ref.name),
          within: 'arrangement',
        });
    isChanged ||= name !== ref.name;
    return {...ref, name};
  }
  const renamedWay = <Way extends Arrangeable>(way: Way): Way =>
    way.by === 'field' ? {...way, field: renamedRef(way.field)} : way;
  function renamedFold([key, isFolded]: [string, boolean]) {
    const keys = fieldNamesIn(key).map(
      name => renamedRef({name}).name + key.slice(name.length),
    );
    return [keys.find(it => it !== key) ?? key, isFolded];
  }

  const {grouping, swimlanes, sort, shownFields, sum, dateFields} = view;
  const renamed = {
    ...view,
    grouping: grouping && renamedWay(grouping),
    swimlanes: swimlanes && renamedWay(swimlanes),
    sort: sort?.map(renamedWay),
    shownFields:
      shownFields &&
      distinctByName(shownFields.map(renamedWay), arrangementKey),
    sum: sum && renamedWay(sum),
    dateFields: dateFields && {
      start: renamedRef(dateFields.start),
      target: renamedRef(dateFields.target),
    },
    collapsed:
      view.collapsed &&
      Object.fromEntries(Object.entries(view.collapsed).map(renamedFold)),
  };
  return isChanged ? renamed : view;
}
