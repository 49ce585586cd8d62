import {useMemo, useState} from 'react';
import {
  entriesIn,
  itemCountOf,
  tallyOf,
} from '../../../domain/planning/figures';
import {isUnderWay} from '../../../domain/planning/sprints';
import {
  groupingsFor,
  resolveGrouping,
} from '../../../domain/projectView/arrangement';
import {groupEntries} from '../../../domain/projectView/grouping';
import type {Grouping} from '../../../domain/projectView/viewConfig';
import type {Planning} from '../../../stores/planning/usePlanning';
import {OptionDot, Row, Segmented} from '../../common';
import {ArrangementRow} from '../../projectView/toolbar/ArrangementRow';
import {BarRow} from '../BarRow';
import {EntriesSheet, sectionsOf} from '../EntryList';
import {Section} from '../Section';
import {tallyText} from '../wording';

const FIRST_ROWS = 8;
const MORE_ROWS = 25;

/** Done against scope for each value of a field. */
export function Breakdown({planning}: {planning: Planning}) {
  const {project, total, sprints, measure, today} = planning;
  const sprint = sprints.find(isUnderWay);
  const [extent, setExtent] = useState<'sprint' | 'project'>('sprint');
  const [chosen, setChosen] = useState<Grouping>();
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  const [listedKey, setListedKey] = useState<string>();

  const grouping = useMemo(
    () =>
      resolveGrouping([chosen, {by: 'status'}, {by: 'assignee'}], [project]),
    [chosen, project],
  );
  const whole = (extent === 'sprint' && sprint) || total;
  const groups = useMemo(
    () =>
      groupEntries(entriesIn(whole), [project], grouping, today)
        .map(group => ({...group, ...tallyOf(group.entries, measure)}))
        .filter(group => itemCountOf(group) > 0),
    [whole, project, grouping, today, measure],
  );
  const limit = groups.reduce((most, {scope}) => Math.max(most, scope), 0);
  const listed = groups.find(({key}) => key === listedKey);

  return (
    <>
      <Section label="Breakdown">
        {sprint && (
          <Segmented
            label="Items to break down"
            options={[
              {value: 'sprint', label: 'This sprint'},
              {value: 'project', label: 'Whole project'},
            ]}
            value={extent}
            onChange={setExtent}
            className="m-2"
          />
        )}
        <ArrangementRow<Grouping>
          label="Break down by"
          ways={groupingsFor([project], {
            kind: 'project',
            projectId: project.id,
          }).filter(({by}) => by !== 'none')}
          value={grouping}
          onChange={setChosen}
        />
        {groups.slice(0, rowCount).map(group => (
          <BarRow
            key={group.key}
            leading={group.color && <OptionDot color={group.color} />}
            label={group.title}
            value={tallyText(group, measure)}
            bar={{done: group.done, scope: group.scope, limit}}
            onPress={() => setListedKey(group.key)}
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
          subtitle={tallyText(listed, measure)}
          sections={sectionsOf(listed)}
          measure={measure}
          onClose={() => setListedKey(undefined)}
        />
      )}
    </>
  );
}
