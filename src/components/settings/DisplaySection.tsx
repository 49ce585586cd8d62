import {View} from 'react-native';
import {COLUMN_WIDTH} from '../../domain/preferences';
import {
  fieldGroupings,
  arrangementKey,
} from '../../domain/projectView/arrangement';
import {
  BUILT_IN_GROUPINGS,
  type Grouping,
} from '../../domain/projectView/viewConfig';
import {distinctByName} from '../../domain/text';
import {useFollowedIds} from '../../stores/preferences/followsStore';
import {useDisplay} from '../../stores/preferences/displayStore';
import {useKnownProjects} from '../../stores/project/projectFields';
import {
  Card,
  IconButton,
  Row,
  SectionLabel,
  Segmented,
  SwitchRow,
  Text,
} from '../common';
import {ArrangementRow} from '../projectView/toolbar/ArrangementRow';

const DENSITIES = [
  {value: 'compact', label: 'Compact'},
  {value: 'comfortable', label: 'Comfortable'},
] as const;

function ColumnWidthRow({
  width,
  onChange,
}: {
  width: number;
  onChange(width: number): void;
}) {
  const {min, max, step} = COLUMN_WIDTH;
  return (
    <Row label="Board column width">
      <View className="-my-1 -mr-1 flex-row items-center">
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
    </Row>
  );
}

export function DisplaySection() {
  const display = useDisplay(state => state.display);
  const setDisplay = useDisplay(state => state.setDisplay);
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
        <Row label="Density">
          <Segmented
            label="Density"
            options={DENSITIES}
            value={display.density}
            onChange={density => setDisplay('density', density)}
            className="-my-1 w-52 shrink"
          />
        </Row>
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
