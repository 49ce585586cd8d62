import {useMemo, useState} from 'react';
import {itemCountOf, tallyOf} from '../../../domain/planning/figures';
import {
  groupingsFor,
  resolveGrouping,
} from '../../../domain/projectView/arrangement';
import {groupEntries} from '../../../domain/projectView/grouping';
import type {Grouping} from '../../../domain/projectView/viewConfig';
import type {Planning} from '../../../stores/planning/usePlanning';
import {OptionDot, Row} from '../../common';
import {ArrangementRow} from '../../projectView/toolbar/ArrangementRow';
import {BarRow} from '../BarRow';
import {EntriesSheet, sectionsOf} from '../EntryList';
import {Section} from '../Section';
import {progressText, unitText} from '../wording';

const FIRST_ROWS = 8;
const MORE_ROWS = 25;

/** Done against scope for each value of a field. */
export function Breakdown({planning}: {planning: Planning}) {
  const {project, entries, measure, today} = planning;
  const [chosen, setChosen] = useState<Grouping>();
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  const [listedKey, setListedKey] = useState<string>();

  const grouping = useMemo(
    () =>
      resolveGrouping([chosen, {by: 'status'}, {by: 'assignee'}], [project]),
    [chosen, project],
  );
  const groups = useMemo(
    () =>
      groupEntries(entries, [project], grouping, today)
        .map(group => ({...group, ...tallyOf(group.entries, measure)}))
        .filter(group => itemCountOf(group) > 0),
    [entries, project, grouping, today, measure],
  );
  const limit = groups.reduce((most, {scope}) => Math.max(most, scope), 0);
  const listed = groups.find(({key}) => key === listedKey);

  return (
    <>
      <Section label="Breakdown">
        <ArrangementRow<Grouping>
          label="Break down by"
          ways={groupingsFor([project], {
            kind: 'project',
            projectId: project.id,
          }).filter(({by}) => by !== 'none')}
          value={grouping}
          onChange={setChosen}
        />
        {groups.slice(0, rowCount).map(({key, title, color, done, scope}) => (
          <BarRow
            key={key}
            leading={color && <OptionDot color={color} />}
            label={title}
            value={`${progressText({done, scope})} done`}
            bar={{done, scope, limit}}
            onPress={() => setListedKey(key)}
          />
        ))}
        {groups.length > rowCount && (
          <Row
            label={`Show more (${groups.length - rowCount})`}
            tone="brand-ink"
            trailingIcon="chevron-down"
            onPress={() => setRowCount(rowCount + MORE_ROWS)}
          />
        )}
      </Section>
      {listed && (
        <EntriesSheet
          title={listed.title}
          subtitle={`${progressText(listed)} ${unitText(measure)}`}
          sections={sectionsOf(listed)}
          measure={measure}
          onClose={() => setListedKey(undefined)}
        />
      )}
    </>
  );
}
