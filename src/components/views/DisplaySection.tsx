import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {fieldGroupings, arrangementKey} from '../../domain/arrangement';
import {distinctByName} from '../../domain/text';
import {
  BUILT_IN_GROUPINGS,
  COLUMN_WIDTH,
  type Grouping,
} from '../../domain/view';
import {useFollowedIds, usePreferences} from '../../stores/preferencesStore';
import {useKnownProjects} from '../../stores/projectOutlines';
import {
  Card,
  IconButton,
  ROW_FRAME,
  RowLabel,
  SectionLabel,
  Segmented,
  SwitchRow,
  Text,
} from '../common';
import {ArrangementRow} from './ArrangementRow';

const DENSITIES = [
  {value: 'compact', label: 'Compact'},
  {value: 'comfortable', label: 'Comfortable'},
] as const;

/** The control drops under its label where the two don't fit side by side. */
function ControlRow({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <View className={clsx(ROW_FRAME, 'flex-wrap justify-between')}>
      <RowLabel label={label} tone="ink-soft" className="max-w-full" />
      <View className="-my-1 -mr-1 max-w-full">{children}</View>
    </View>
  );
}

function ColumnWidthRow({
  width,
  onChange,
}: {
  width: number;
  onChange(width: number): void;
}) {
  const {min, max, step} = COLUMN_WIDTH;
  return (
    <ControlRow label="Board column width">
      <View className="flex-row items-center">
        <IconButton
          icon="minus"
          label="Narrower columns"
          disabled={width <= min}
          onPress={() => onChange(Math.max(min, width - step))}
        />
        <Text aria-live="polite" className="min-w-14 text-center">
          {`${width} pt`}
        </Text>
        <IconButton
          icon="plus"
          label="Wider columns"
          disabled={width >= max}
          onPress={() => onChange(Math.min(max, width + step))}
        />
      </View>
    </ControlRow>
  );
}

export function DisplaySection() {
  const display = usePreferences(it => it.display);
  const setDisplay = usePreferences(it => it.setDisplay);
  const projects = useKnownProjects(useFollowedIds());
  // The setting spans all projects, so like Followed it names fields.
  const groupings = distinctByName<Grouping>(
    [
      {by: 'status'},
      ...fieldGroupings(projects, {kind: 'followed'}),
      ...BUILT_IN_GROUPINGS.filter(by => by !== 'project').map(by => ({by})),
      display.grouping,
    ],
    arrangementKey,
  );

  return (
    <>
      <SectionLabel>Display</SectionLabel>
      <Card>
        <ArrangementRow
          label="Grouping field"
          ways={groupings}
          value={display.grouping}
          onChange={grouping => setDisplay('grouping', grouping)}
        />
        <ControlRow label="Density">
          <Segmented
            label="Density"
            options={DENSITIES}
            value={display.density}
            onChange={density => setDisplay('density', density)}
            className="min-w-48"
          />
        </ControlRow>
        <SwitchRow
          label="Show closed items"
          value={display.showClosed}
          onChange={value => setDisplay('showClosed', value)}
        />
        <ColumnWidthRow
          width={display.boardColumnWidth}
          onChange={width => setDisplay('boardColumnWidth', width)}
        />
      </Card>
    </>
  );
}
