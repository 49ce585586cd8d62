import {useEffect, useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {disabledText, unlessOffline} from '../../../domain/disabledReason';
import type {Entry, FieldType, ProjectField} from '../../../domain/project';
import {statusFieldOf} from '../../../domain/project/fields';
import {sharedFieldsOf} from '../../../domain/project/sharedFields';
import {
  planArchiving,
  planSharedWrite,
  type Plan,
} from '../../../domain/projectItem/plans';
import {countOf} from '../../../domain/text';
import {useProjectDisabledReasonOf} from '../../../stores/edit/disabledReasons';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useSelection} from '../../../stores/projectView/selectionStore';
import {
  ActionSheet,
  Button,
  ConfirmDialog,
  IconButton,
  type IconName,
  type SheetAction,
} from '../../common';
import {FieldValuePicker} from '../../project/fields';
import {useItemControls} from '../itemsContext';
import {useBulkRun} from './useBulkRun';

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
  const {disabledReason, offerMove} = useItemControls();
  const entries = useSelectedEntries(view);
  const disabledReasonOf = useProjectDisabledReasonOf();
  const run = useBulkRun();
  const isNarrow = useWindowDimensions().width < FULL_SIZE_WIDTH;
  const [sheet, setSheet] = useState<'more' | 'archive' | ProjectField>();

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

  const runForEach = (plan: (entry: Entry) => Plan) =>
    run(
      entries.map(entry => {
        // Offline, the run itself fails, and so keeps the change for Retry.
        const refusal = disabledText(
          unlessOffline(disabledReasonOf(entry.project)),
        );
        return refusal ? {entry, refusal} : plan(entry);
      }),
    );

  const moreActions: SheetAction[] = [
    ...fields
      .filter(field => field !== status)
      .map(field => ({
        label: `Set ${field.name}…`,
        icon: FIELD_ICONS[field.type],
        onPress: () => setSheet(field),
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
      {sheet === 'archive' && (
        <ConfirmDialog
          title={`Archive ${itemCount}?`}
          message="Archived items are hidden from the project. They can be restored on GitHub."
          confirmLabel="Archive"
          onConfirm={() => runForEach(entry => planArchiving(entry, true))}
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && (
        <FieldValuePicker
          field={sheet}
          subtitle={itemCount}
          onPick={value =>
            runForEach(entry => planSharedWrite(entry, {field: sheet, value}))
          }
          onClose={close}
        />
      )}
    </View>
  );
}
