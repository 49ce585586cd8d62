import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {KIND_LABELS} from '../../../domain/content';
import {
  choicesIn,
  choosing,
  fieldCriteria,
  type Criterion,
} from '../../../domain/projectView/criteria';
import {
  CRITERIA,
  EMPTY_FILTER,
  FLAGS,
  type Choice,
  type Filter,
} from '../../../domain/projectView/viewConfig';
import {anticipate} from '../../../domain/query/suggestions';
import {capitalized, countOf, withCommas} from '../../../domain/text';
import {useMatches} from '../../../stores/projectView/matches';
import {
  Button,
  ButtonRow,
  Card,
  Chip,
  SearchField,
  SectionLabel,
  Sheet,
  Text,
  useStaggeredRender,
} from '../../common';
import {CriterionRow} from './CriterionRow';
import {QueryNotices} from './QueryNotices';
import {UpdatedRow} from './UpdatedRow';
import type {FilterSource} from './types';

const FIRST_FIELDS = 2;
const FIELDS_PER_TASK = 8;

/** Most fields are out of sight as the sheet opens, and are drawn afterwards. */
function FieldsCard({rows}: {rows: ReactNode[]}) {
  const turn = useStaggeredRender(undefined, rows.length / FIELDS_PER_TASK);
  return <Card>{rows.slice(0, FIRST_FIELDS + turn * FIELDS_PER_TASK)}</Card>;
}

interface ToggleChipsProps<Value> {
  title: string;
  values: Value[];
  labelOf(value: NoInfer<Value>): string;
  chosen: Value[];
  onChange(chosen: Value[]): void;
}

function ToggleChips<Value extends string>({
  title,
  values,
  labelOf,
  chosen,
  onChange,
}: ToggleChipsProps<Value>) {
  const toggle = (toggled: Value) =>
    onChange(
      values.filter(value => chosen.includes(value) !== (value === toggled)),
    );
  return (
    <>
      <SectionLabel className="-mb-1 -mt-2">{title}</SectionLabel>
      <View
        role="group"
        aria-label={title}
        className="flex-row flex-wrap gap-x-2">
        {values.map(value => (
          <Chip
            key={value}
            label={labelOf(value)}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </>
  );
}

interface FilterSheetProps {
  view: FilterSource;
  filter: Filter;
  onApply(filter: Filter): void;
  onClose(): void;
}

export function FilterSheet({
  view,
  filter,
  onApply,
  onClose,
}: FilterSheetProps) {
  const {scope, entries, context} = view;
  const [draft, setDraft] = useState(filter);
  const [isTyping, setIsTyping] = useState(false);
  const found = useMatches(entries, useDeferredValue(draft), context, isTyping);
  const count = found.matches.length;

  const change = (changes: Partial<Filter>) =>
    setDraft(current => ({...current, ...changes}));
  const reset = () => {
    setDraft(EMPTY_FILTER);
    onApply(EMPTY_FILTER);
  };
  const apply = () => {
    // Applies what was counted, which leaves out a term that is still being typed.
    const query =
      isTyping && draft.isTyped
        ? anticipate(draft.query, {...context, entries})
        : draft.query;
    onApply({...draft, query});
    onClose();
  };

  const pick = useCallback(
    (criterion: Criterion, choices: Choice[]) =>
      setDraft(current => ({
        ...current,
        ...choosing(current, criterion, choices),
      })),
    [],
  );
  const rowFor = (criterion: Criterion) => (
    <CriterionRow
      key={JSON.stringify(criterion)}
      view={view}
      criterion={criterion}
      chosen={choicesIn(draft, criterion)}
      onPick={pick}
    />
  );
  const fields = useMemo(
    () => fieldCriteria(view.projects, scope),
    [view.projects, scope],
  );

  const footer = (
    <>
      <Text
        role="status"
        aria-live="polite"
        size="caption"
        tone="ink-faint"
        className="text-center">
        {`${withCommas(count)} of ${countOf(entries.length, 'item')} ${count === 1 ? 'matches' : 'match'}`}
      </Text>
      <ButtonRow>
        <Button
          label="Reset"
          variant="secondary"
          onPress={reset}
          className="grow"
        />
        <Button label="Apply" onPress={apply} className="grow-[3]" />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title="Filter"
      subtitle={
        context.viewQuery
          ? `Within “${view.githubView?.name}”: ${context.viewQuery}`
          : undefined
      }
      onClose={onClose}
      footer={footer}>
      <View className="gap-2">
        <SearchField
          label="Text query"
          value={draft.query}
          onChangeText={query => change({query, isTyped: true})}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
        />
        <QueryNotices found={found} />
      </View>
      <ToggleChips
        title="Type"
        values={['issue', 'pull_request', 'draft']}
        labelOf={type => KIND_LABELS[type]}
        chosen={draft.types}
        onChange={types => change({types})}
      />
      <ToggleChips
        title="State"
        values={['open', 'closed']}
        labelOf={capitalized}
        chosen={draft.states}
        onChange={states => change({states})}
      />
      <ToggleChips
        title="Needs attention"
        values={[...FLAGS]}
        labelOf={capitalized}
        chosen={draft.flags}
        onChange={flags => change({flags})}
      />
      <Card className="mt-3">
        {CRITERIA.map(rowFor)}
        <UpdatedRow
          period={draft.updated}
          onPick={updated => change({updated})}
        />
      </Card>
      {fields.length > 0 && (
        <>
          <SectionLabel>Fields</SectionLabel>
          <FieldsCard rows={fields.map(rowFor)} />
        </>
      )}
    </Sheet>
  );
}
