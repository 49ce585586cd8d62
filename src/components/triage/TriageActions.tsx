import {useState} from 'react';
import {isClosed} from '../../domain/content';
import {disabledText} from '../../domain/disabledReason';
import type {StateChange} from '../../stores/content/contentEdits';
import {useContentDisabledReason} from '../../stores/content/disabledReasons';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import type {Triage} from '../../stores/triage/useTriage';
import {ActionSheet, IconButton, type SheetAction} from '../common';
import {IssuePicker} from '../content/properties';
import {TriageFilter} from './TriageFilter';
import {outsideLabel} from './wording';

/** The top bar's Undo and menu. */
export function TriageActions({triage}: {triage: Triage}) {
  const {current, history, planning} = triage;
  const [sheet, setSheet] = useState<'menu' | 'filter' | 'original'>();
  const closeSheet = () => setSheet(undefined);
  const offline = useDisabledReason();
  const undoReason =
    history.at(-1)?.decision.kind === 'skip' ? undefined : offline;
  const closeReason = useContentDisabledReason(current?.content, 'state');
  const closeAccess = {
    disabled: Boolean(closeReason),
    detail: disabledText(closeReason),
  };
  const isOpenIssue =
    current?.content.kind === 'issue' && !isClosed(current.content);
  const close = (change: StateChange) =>
    current &&
    triage.decide(planning.project, current, {kind: 'close', change});

  const closings: SheetAction[] = [
    {
      ...closeAccess,
      icon: 'circle-slash',
      label: 'Close as not planned',
      onPress: () => close({state: 'not_planned'}),
    },
    {
      ...closeAccess,
      icon: 'copy',
      label: 'Close as duplicate…',
      onPress: () => setSheet('original'),
    },
  ];
  const sources: SheetAction[] = [
    {icon: 'list-filter', label: 'Filter', onPress: () => setSheet('filter')},
    {
      icon: 'inbox',
      label: outsideLabel(triage),
      disabled: triage.showsOutside,
      onPress: triage.chooseOutside,
    },
  ];

  return (
    <>
      <IconButton
        icon="undo-2"
        label="Undo"
        disabled={history.length === 0 || Boolean(undoReason)}
        hint={disabledText(undoReason)}
        onPress={triage.undo}
      />
      <IconButton
        icon="ellipsis"
        label="More actions"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title="More actions"
          subtitle={current?.content.title}
          actions={isOpenIssue ? [...closings, ...sources] : sources}
          onClose={closeSheet}
        />
      )}
      {sheet === 'filter' && (
        <TriageFilter triage={triage} onClose={closeSheet} />
      )}
      {sheet === 'original' && current && (
        <IssuePicker
          title="Duplicate of"
          subtitle={current.content.title}
          excludedIds={[current.content.id]}
          onPick={original => close({state: 'duplicate', original})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
