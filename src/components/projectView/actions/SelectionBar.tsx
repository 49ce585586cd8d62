import {useEffect, useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {disabledText, unlessOffline} from '../../../domain/disabledReason';
import type {Entry, FieldType, ProjectField} from '../../../domain/project';
import {statusFieldOf} from '../../../domain/project/fields';
import {sharedFieldsOf} from '../../../domain/project/sharedFields';
import {
  planArchiving,
  planSharedWrite,
} from '../../../domain/projectItem/plans';
import {holdsDates} from '../../../domain/roadmap/dateFields';
import {countOf} from '../../../domain/text';
import type {BulkIntent, BulkOptions} from '../../../stores/edit/bulkRun';
import {runBulk} from '../../../stores/edit/bulkStore';
import {useProjectDisabledReasonOf} from '../../../stores/edit/disabledReasons';
import {
  ARCHIVING,
  entryIntent,
  intentOf,
  propertyIntent,
} from '../../../stores/projectItem/bulkIntents';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useSelection} from '../../../stores/projectView/selectionStore';
import {useAccount} from '../../../stores/scope';
import {
  ActionSheet,
  Button,
  ConfirmDialog,
  IconButton,
  type IconName,
  type SheetAction,
} from '../../common';
import {FieldValuePicker} from '../../project/fields';
import {ShiftSheet} from '../../roadmap';
import {useItemControls} from '../itemsContext';
import {
  BulkPropertySheet,
  PROPERTY_ACTIONS,
  type PropertyAction,
} from './BulkPropertySheet';

/** The window width from which full-size buttons fit side by side. */
const FULL_SIZE_WIDTH = 360;

const FIELD_ICONS: Record<FieldType, IconName> = {
  single_select: 'circle-dot',
  multi_select: 'list-checks',
  iteration: 'repeat',
  date: 'calendar',
  text: 'file-text',
  number: 'hash',
};

/** The selected entries in the view's order. One that leaves the view leaves the selection. */
function useSelectedEntries({matches}: ItemView): Entry[] {
  const {scopeKey} = useItemControls();
  const ids = useSelection(({selected}) => selected[scopeKey]);
  const select = useSelection(state => state.select);
  const entries = useMemo(() => {
    const wanted = new Set(ids);
    return matches.filter(({item}) => wanted.has(item.id));
  }, [ids, matches]);

  useEffect(() => {
    if (ids && entries.length < ids.length) {
      select(
        scopeKey,
        entries.map(({item}) => item.id),
      );
    }
  }, [entries, ids, scopeKey, select]);
  return entries;
}

export function SelectionBar({view}: {view: ItemView}) {
  const {scopeKey, disabledReason, offerMove} = useItemControls();
  const entries = useSelectedEntries(view);
  const disabledReasonOf = useProjectDisabledReasonOf();
  const account = useAccount();
  const release = useSelection(state => state.release);
  const isNarrow = useWindowDimensions().width < FULL_SIZE_WIDTH;
  const [sheet, setSheet] = useState<
    'more' | 'archive' | 'shift' | ProjectField | PropertyAction
  >();

  const fields = sharedFieldsOf([
    ...new Set(entries.map(({project}) => project)),
  ]);
  const status = statusFieldOf({fields});
  const itemCount = countOf(entries.length, 'item');
  const access = {
    disabled: Boolean(disabledReason) || entries.length === 0,
    hint: disabledText(disabledReason),
  };
  const close = () => setSheet(undefined);

  /** What the run doesn't update stays selected. */
  const runForEach = (
    intentFor: (entry: Entry) => BulkIntent,
    options: BulkOptions,
  ) =>
    runBulk(
      account,
      entries.map(entry => {
        // Offline, the run itself fails, and so keeps the change for Retry.
        const refusal = disabledText(
          unlessOffline(disabledReasonOf(entry.project)),
        );
        return refusal ? entryIntent(entry, [], refusal) : intentFor(entry);
      }),
      {...options, onDone: ids => release(scopeKey, ids)},
    );

  const shift: SheetAction = {
    label: 'Shift by…',
    icon: 'move-horizontal',
    onPress: () => setSheet('shift'),
  };
  const moreActions: SheetAction[] = [
    ...(fields.some(holdsDates) ? [shift] : []),
    ...fields
      .filter(field => field !== status)
      .map(field => ({
        label: `Set ${field.name}…`,
        icon: FIELD_ICONS[field.type],
        onPress: () => setSheet(field),
      })),
    ...PROPERTY_ACTIONS.filter(
      action =>
        !('removes' in action) ||
        entries.some(({content}) => content?.[action.property].length),
    ).map(action => ({
      label: action.label,
      icon: action.icon,
      onPress: () => setSheet(action),
    })),
    {
      label: 'Move to…',
      icon: 'arrow-right',
      detail: entries.length > 1 ? 'For one item at a time' : undefined,
      disabled: entries.length > 1,
      onPress: () => entries.forEach(offerMove),
    },
  ];

  return (
    <View className="-mr-[3px] flex-row items-center gap-1.5">
      <View className="flex-1 flex-row flex-wrap gap-2.5">
        <Button
          {...access}
          label="Set status…"
          compact={isNarrow}
          disabled={access.disabled || !status}
          onPress={() => setSheet(status)}
          className="grow"
        />
        <Button
          {...access}
          label={`Archive (${entries.length})`}
          variant="secondary"
          compact={isNarrow}
          onPress={() => setSheet('archive')}
          className="grow"
        />
      </View>
      <IconButton
        {...access}
        icon="ellipsis"
        label="More actions"
        onPress={() => setSheet('more')}
      />

      {sheet === 'more' && (
        <ActionSheet
          title="More actions"
          subtitle={itemCount}
          actions={moreActions}
          onClose={close}
        />
      )}
      {sheet === 'shift' && (
        <ShiftSheet
          scope={view.scope}
          entries={entries}
          onDone={ids => release(scopeKey, ids)}
          onClose={close}
        />
      )}
      {sheet === 'archive' && (
        <ConfirmDialog
          title={`Archive ${itemCount}?`}
          message="Archived items are hidden from the project. They can be restored on GitHub."
          confirmLabel="Archive"
          onConfirm={() =>
            runForEach(entry => intentOf(planArchiving(entry, true)), ARCHIVING)
          }
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && 'property' in sheet && (
        <BulkPropertySheet
          action={sheet}
          selected={entries}
          others={view.entries}
          onPick={(edit, detail) =>
            runForEach(entry => propertyIntent(account, entry, edit), {detail})
          }
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && 'id' in sheet && (
        <FieldValuePicker
          field={sheet}
          subtitle={itemCount}
          onPick={value =>
            runForEach(
              entry => intentOf(planSharedWrite(entry, {field: sheet, value})),
              {detail: sheet.name},
            )
          }
          onClose={close}
        />
      )}
    </View>
  );
}
