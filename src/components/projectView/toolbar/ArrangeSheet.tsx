import {View} from 'react-native';
import {numberFieldsOf} from '../../../domain/project/weight';
import {
  arrangementKey,
  BY_POSITION,
  groupingsFor,
  sortsFor,
} from '../../../domain/projectView/arrangement';
import {usualRuleFor} from '../../../domain/projectView/headerSort';
import {titleRankOf} from '../../../domain/projectView/sorting';
import type {SortSubject} from '../../../domain/projectView/viewConfig';
import type {ItemView} from '../../../stores/projectView/itemView';
import {usePrecompute} from '../../../stores/projectView/usePrecompute';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {Button, Card, Segmented, Sheet} from '../../common';
import {ArrangementRow} from './ArrangementRow';
import {DateFieldRows} from './DateFieldRows';
import {FieldsRow, SumRow} from './FieldRows';

const DIRECTIONS = [
  {value: 'asc', label: 'Ascending'},
  {value: 'desc', label: 'Descending'},
] as const;

/** Each change shows at once, behind the sheet. */
export function ArrangeSheet({
  view,
  onClose,
}: {
  view: ItemView;
  onClose(): void;
}) {
  const {scope, projects, grouping} = view;
  const [rule, ...tieBreakers] = view.sort;
  const update = useViewStates(state => state.update);
  usePrecompute(view.entries, titleRankOf);

  const sortBy = (way: SortSubject | typeof BY_POSITION) =>
    update(scope, {
      sort: way.by === 'position' ? [] : [usualRuleFor(way)],
    });

  return (
    <Sheet
      title="Group and sort"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}>
      <View className="gap-3">
        <Card>
          <ArrangementRow
            label="Group by"
            ways={groupingsFor(projects, scope)}
            value={grouping}
            onChange={chosen => update(scope, {grouping: chosen})}
          />
          {view.layout === 'board' && (
            <ArrangementRow
              label="Swimlanes"
              ways={groupingsFor(projects, scope).filter(
                way => arrangementKey(way) !== arrangementKey(grouping),
              )}
              value={view.swimlanes ?? {by: 'none'}}
              onChange={swimlanes => update(scope, {swimlanes})}
            />
          )}
          <ArrangementRow
            label="Sort by"
            ways={[BY_POSITION, ...sortsFor(projects, scope)]}
            value={rule ?? BY_POSITION}
            onChange={sortBy}
          />
        </Card>
        {rule && (
          <Segmented
            label="Sort direction"
            options={DIRECTIONS}
            value={rule.direction}
            onChange={direction =>
              update(scope, {sort: [{...rule, direction}, ...tieBreakers]})
            }
          />
        )}
        <Card>
          <FieldsRow view={view} />
          {projects.flatMap(numberFieldsOf).length > 0 && (
            <SumRow view={view} />
          )}
        </Card>
        {view.state.shownFields && (
          <Button
            label="Reset fields"
            variant="plain"
            onPress={() => update(scope, {shownFields: undefined})}
          />
        )}
        {view.layout === 'roadmap' && <DateFieldRows view={view} />}
      </View>
    </Sheet>
  );
}
