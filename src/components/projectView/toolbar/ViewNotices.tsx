import {useState} from 'react';
import {ScrollView} from 'react-native';
import {missingFields} from '../../../domain/projectView/arrangement';
import {
  choiceKey,
  describeAbsence,
  goneChoices,
  withReplacement,
  type GoneChoice,
} from '../../../domain/projectView/choices';
import type {Choice} from '../../../domain/projectView/viewConfig';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {Notice} from '../../common';
import {ChoicePicker} from '../filter/ChoicePicker';
import {QueryNotices} from '../filter/QueryNotices';
import {RenameNotices} from '../savedViews/RenameNotices';

const SPACING = 'mx-4 my-1';

const CAUSES = {
  project: 'It was deleted on GitHub.',
  followed: 'Follow a project that has it, or replace it.',
};

function GoneNotice({view, gone}: {view: ItemView; gone: GoneChoice}) {
  const {criterion, noun, choice, namesake} = gone;
  const [isPicking, setIsPicking] = useState(false);
  const mendView = useViewStates(state => state.mendView);
  const replace = (choices: Choice[]) =>
    mendView(view.scope, ({filter}) => ({
      filter: withReplacement(filter, gone, choices),
    }));
  return (
    <>
      <Notice
        tone="caution"
        title={describeAbsence(noun, choice.name, view.scope)}
        detail={
          namesake ? 'A new one has the same name.' : CAUSES[view.scope.kind]
        }
        action={
          namesake
            ? {
                label: 'Use the new one',
                onPress: () => replace([namesake]),
              }
            : {label: 'Replace', onPress: () => setIsPicking(true)}
        }
        className={SPACING}
      />
      {isPicking && (
        <ChoicePicker
          view={view}
          criterion={criterion}
          chosen={[]}
          isRequired
          onPick={replace}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function ViewNotices({
  view,
  isLoading,
}: {
  view: ItemView;
  isLoading: boolean;
}) {
  const {scope, projects, state, githubView, isFiltered} = view;
  // A project that has yet to load may have what the others lack.
  const knowsFields =
    projects.length > 0 && (scope.kind === 'project' || !isLoading);
  const gone = knowsFields ? goneChoices(state.filter, projects) : [];
  const missing = knowsFields ? missingFields(state, projects) : [];

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className="max-h-52 grow-0">
      <QueryNotices found={view} className={SPACING} />
      {state.savedViewId && !isLoading && view.totalCount > 0 && (
        <RenameNotices view={view} className={SPACING} />
      )}
      {gone.map(it => (
        <GoneNotice
          key={it.noun + choiceKey(it.choice)}
          view={view}
          gone={it}
        />
      ))}
      {missing.map(name => (
        <Notice
          key={name}
          tone="caution"
          title={describeAbsence('field', name, scope)}
          detail="Items can’t be grouped or sorted by it any more."
          className={SPACING}
        />
      ))}
      {githubView && githubView.unsupported.length > 0 && (
        <Notice
          title="This view is arranged differently on GitHub"
          detail={`Laneway can’t group or sort by ${githubView.unsupported.join(' or ')}.`}
          className={SPACING}
        />
      )}
      {isLoading && isFiltered && (
        <Notice
          title="Results are partial until all items have loaded"
          className={SPACING}
        />
      )}
    </ScrollView>
  );
}
