import {union} from '../lists';
import {
  isWildcard,
  nameHistory,
  type Mention,
  type NameSource,
} from '../query/names';
import {isTooLong} from '../query/parse';
import {fieldIn, unaliased} from '../query/qualifiers';
import {renamedQuery, type Rename} from '../query/renaming';
import {qualifierOf} from '../query/subject';
import {distinctByName} from '../text';
import {withRenamedFields} from './arrangedFields';
import {choiceKey} from './choices';
import {choosing, picksOf} from './criteria';
import {EMPTY_FILTER, type Filter, type FilteredView} from './viewConfig';

function renamedFilter(filter: Filter, rename: Rename): Filter {
  const renamed = {...filter, query: renamedQuery(filter.query, rename)};
  for (const {criterion, choices} of picksOf(filter)) {
    const field = typeof criterion === 'object' ? criterion : {name: criterion};
    const qualifier = qualifierOf(field.name);
    const [name = field.name] = rename(field.name, {qualifier});
    const current = choices.flatMap(choice =>
      choice.id || choice.keyword
        ? choice
        : rename(choice.name, {
            qualifier,
            value: {text: choice.name, isLiteral: true},
          }).map(it => ({name: it})),
    );
    Object.assign(renamed, choosing(renamed, criterion, []));
    Object.assign(
      renamed,
      choosing(
        renamed,
        name === field.name ? criterion : {...field, name},
        distinctByName(current, choiceKey),
      ),
    );
  }
  return renamed;
}

const renamedView = <View extends FilteredView>(
  view: View,
  rename: Rename,
): View => ({
  ...withRenamedFields(view, rename),
  filter: renamedFilter(view.filter, rename),
});

function mentionsIn(view: FilteredView): Mention[] {
  const mentions: Mention[] = [];
  renamedView(view, (written, mention) => {
    mentions.push(mention);
    return [written];
  });
  return mentions;
}

/**
 * A view goes by names, which GitHub lets people change. This gives it the
 * present ones, and notes the ids behind them for the next time. With nothing
 * to change, it returns the same object.
 *
 * In a filter, a name that something else has too would find more than was meant, so by
 * default the view is then left for the person to decide: see `unfollowedRenames`.
 */
export function withCurrentNames<View extends FilteredView>(
  view: View,
  source: NameSource,
  ifAmbiguous: 'ask' | 'follow' | 'forget' = 'ask',
): View {
  const {filter} = view;
  const {idsByName: known = {}} = filter;
  const history = nameHistory(known, source);
  if (ifAmbiguous === 'ask' && mentionsIn({filter}).some(history.isAmbiguous)) {
    return view;
  }
  const wanted = renamedView(view, (written, mention) =>
    ifAmbiguous === 'forget' && history.isAmbiguous(mention)
      ? [written]
      : history.namesNow(written, mention),
  );
  const renamed = isTooLong(wanted.filter.query) ? view : wanted;
  const current = {
    ...renamed,
    filter: {
      ...renamed.filter,
      idsByName: history.idsByName(
        mentionsIn(renamed),
        ifAmbiguous !== 'forget',
      ),
    },
  };
  return JSON.stringify(current) ===
    JSON.stringify({...view, filter: {...filter, idsByName: known}})
    ? view
    : current;
}

/** The same for an unsaved view's arrangement and picked fields. Its search stays as the person wrote it. */
export function withCurrentArrangement<View extends FilteredView>(
  view: View,
  source: NameSource,
): View {
  const {filter} = view;
  const bare = {
    ...view,
    filter: {
      ...EMPTY_FILTER,
      fields: filter.fields,
      idsByName: filter.idsByName,
    },
  };
  // No notice would ask, and the filter's chips show what it has become.
  const current = withCurrentNames(bare, source, 'follow');
  const {fields, idsByName} = current.filter;
  return current === bare
    ? view
    : {...current, filter: {...filter, fields, idsByName}};
}

/** The renames that `withCurrentNames` left out, in words. An ambiguous one holds up the rest. */
export function unfollowedRenames(view: FilteredView, source: NameSource) {
  const {newNamesOf, isAmbiguous} = nameHistory(
    view.filter.idsByName ?? {},
    source,
  );
  // A fold is worth no notice.
  const unfolded = {...view, collapsed: undefined};
  const mentions = mentionsIn(unfolded);
  const ambiguous = mentionsIn({filter: view.filter}).filter(isAmbiguous);
  return union(
    (ambiguous.length > 0 ? ambiguous : mentions).flatMap(mention =>
      newNamesOf(mention).map(
        name =>
          `“${mention.value?.text ?? mention.qualifier}” was renamed “${name}”`,
      ),
    ),
  );
}

const CONTENT_NOUNS = new Map([
  ['label', 'label'],
  ['assignee', 'assignee'],
  ['milestone', 'milestone'],
  ['repo', 'repository'],
  ['type', 'issue type'],
  ['parent-issue', 'parent'],
]);

/** The labels, people and the like that may have been renamed unnoticed, in words. */
export function lostNames(filter: Filter, source: NameSource) {
  const history = nameHistory(filter.idsByName ?? {}, source);
  const mentions = mentionsIn({filter}).filter(({value}) => value);
  const isAnyFound = ({qualifier}: Mention) =>
    mentions.some(it => it.qualifier === qualifier && !history.isLost(it));
  // A wildcard stays beside the new name of all that it matched.
  const isLost = (mention: Mention) =>
    history.isLost(mention) && !(isWildcard(mention) && isAnyFound(mention));
  return union(
    mentions.flatMap(mention => {
      const {qualifier, value, within} = mention;
      const noun = CONTENT_NOUNS.get(unaliased(qualifier));
      const isField = source.projects.some(it => fieldIn(it, qualifier));
      return noun && value?.text && !within && !isField && isLost(mention)
        ? `No item has the ${noun} “${value.text}”`
        : [];
    }),
  );
}
