import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {today} from '../../domain/calendar';
import {disabledText} from '../../domain/disabledReason';
import {titleOf, type Entry} from '../../domain/project';
import {titleAmong} from '../../domain/project/duplicateNames';
import type {ViewScope} from '../../domain/projectView/viewConfig';
import {dateFieldsOf} from '../../domain/roadmap/dateFields';
import {
  planShift,
  refusedPlan,
  type DatePlan,
} from '../../domain/roadmap/shift';
import {A_WEEK_LATER, readAmount} from '../../domain/roadmap/shiftAmount';
import {spanText} from '../../domain/roadmap/span';
import {countOf} from '../../domain/text';
import {askedItem, usePendingSteps} from '../../stores/edit';
import type {BulkOptions} from '../../stores/edit/bulkRun';
import {useProjectDisabledReasonOf} from '../../stores/edit/disabledReasons';
import {MAX_SELECTED} from '../../stores/projectView/selectionStore';
import {saveAllDates} from '../../stores/roadmap/dateEdits';
import {useRoadmapSettings} from '../../stores/roadmap/roadmapSettings';
import {useOpenSubIssues} from '../../stores/roadmap/useOpenSubIssues';
import {useAccount} from '../../stores/scope';
import {
  Button,
  Card,
  FailureNotice,
  Notice,
  SectionLabel,
  Sheet,
  SwitchRow,
  Text,
} from '../common';
import {AmountFields} from './AmountFields';

function previewOf({before, after, writes, refusal}: DatePlan) {
  const [from, to] = [before, after].map(it => it && spanText(it, today()));
  return refusal ?? (writes.length ? `${from} → ${to}` : `Stays in ${from}`);
}

function Preview({plans}: {plans: DatePlan[]}) {
  const projects = [...new Set(plans.map(({entry}) => entry.project))];
  return (
    <View className="-mt-3">
      <SectionLabel>Preview</SectionLabel>
      <Card>
        {plans.map(plan => (
          <View key={plan.entry.item.id} accessible className="px-3.5 py-2">
            <Text size="footnote" numberOfLines={1} className="text-left">
              {titleOf(plan.entry)}
            </Text>
            <Text
              size="caption"
              tone={plan.writes.length > 0 ? 'brand-ink' : 'ink-faint'}>
              {projects.length > 1 &&
                `${titleAmong(plan.entry.project, projects)} · `}
              {previewOf(plan)}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

interface ShiftSheetProps extends Pick<BulkOptions, 'onDone'> {
  /** Its roadmap's date fields are the ones that move. */
  scope: ViewScope;
  entries: readonly Entry[];
  /** Stands above the amount. */
  children?: ReactNode;
  onClose(): void;
}

/** Moves items by days or weeks. What it writes is exactly what its preview shows. */
export function ShiftSheet({
  scope,
  entries,
  children,
  onDone,
  onClose,
}: ShiftSheetProps) {
  const account = useAccount();
  const pendingSteps = usePendingSteps();
  const disabledReasonOf = useProjectDisabledReasonOf();
  const {dateFields} = useRoadmapSettings(scope);
  const subIssues = useOpenSubIssues(entries);
  const only = entries.length === 1 ? entries[0] : undefined;
  const [amount, setAmount] = useState(A_WEEK_LATER);
  const [hasSubIssues, setHasSubIssues] = useState(Boolean(only));

  const shift = readAmount(amount);
  const all = hasSubIssues ? [...entries, ...subIssues.entries] : entries;
  const isTooMany = all.length > MAX_SELECTED;
  const isWaiting = hasSubIssues && !subIssues.isComplete;

  function planFor(entry: Entry, days: number) {
    const {item, project} = entry;
    const refusal = disabledText(disabledReasonOf(project));
    const asked = {...entry, item: askedItem(pendingSteps, item)};
    return refusal
      ? refusedPlan(entry, refusal)
      : planShift(asked, dateFieldsOf(project, dateFields), days);
  }
  const plans =
    shift && !isTooMany ? all.map(entry => planFor(entry, shift.days)) : [];
  const moving = plans.filter(({writes}) => writes.length > 0);

  return (
    <Sheet
      title="Shift by…"
      subtitle={only ? titleOf(only) : countOf(entries.length, 'item')}
      onClose={onClose}
      footer={
        <Button
          label={
            moving.length ? `Shift ${countOf(moving.length, 'item')}` : 'Shift'
          }
          busy={isWaiting && !subIssues.failure}
          disabled={isWaiting || moving.length === 0}
          onPress={() => {
            onClose();
            saveAllDates(account, moving, {detail: shift?.text, onDone});
          }}
        />
      }>
      <View className="gap-3">
        {children}
        <AmountFields amount={amount} onChange={setAmount} />
        {(subIssues.entries.length > 0 || !subIssues.isComplete) && (
          <Card>
            <SwitchRow
              label="Include open sub-issues"
              value={hasSubIssues}
              onChange={setHasSubIssues}
            />
          </Card>
        )}
        {isWaiting && subIssues.failure && (
          <FailureNotice
            failure={subIssues.failure}
            onRetry={subIssues.retry}
          />
        )}
        {isTooMany && (
          <Notice
            tone="caution"
            title={`That makes ${countOf(all.length, 'item')}`}
            detail={`At most ${MAX_SELECTED} can be shifted at a time. Leave out the sub-issues, or select some of them.`}
          />
        )}
        {plans.length > 0 && <Preview plans={plans} />}
      </View>
    </Sheet>
  );
}
