import {useState} from 'react';
import {View} from 'react-native';
import type {Triage} from '../../stores/triage/useTriage';
import {Button, EmptyState, ErrorState, Skeleton} from '../common';
import {COLUMN} from '../layout';
import {QueryNotices} from '../projectView/filter/QueryNotices';
import {TriageFilter} from './TriageFilter';
import {outsideLabel, sourceText} from './wording';

const PAST_TENSES = {save: 'saved', close: 'closed', skip: 'skipped'};

function summaryOf(triage: Triage): string {
  const {history, showsOutside, planning} = triage;
  const counts = Object.entries(PAST_TENSES).flatMap(([kind, word]) => {
    const count = history.filter(({decision}) => decision.kind === kind).length;
    return count > 0 ? `${count} ${word}` : [];
  });
  if (planning.gap === 'items') {
    return 'Some of the project’s items haven’t been loaded, so there may be more.';
  }
  if (counts.length > 0) {
    return counts.join(' · ');
  }
  return showsOutside
    ? 'The project has every open issue of its repositories.'
    : `No item matches ${sourceText(triage)}`;
}

/** What shows when the queue is empty. */
export function QueueEnd({triage}: {triage: Triage}) {
  const {history, savingCount, showsOutside, outside, inside, planning} =
    triage;
  const [isFiltering, setIsFiltering] = useState(false);
  const isLoading = showsOutside
    ? outside.isLoading
    : planning.gap === 'loading';
  const offersOutside =
    !showsOutside && (outside.issues.length > 0 || outside.hasMore);

  if (isLoading) {
    return <Skeleton className={`${COLUMN} pt-3`} />;
  }
  if (showsOutside && outside.failure) {
    return <ErrorState failure={outside.failure} onRetry={outside.refresh} />;
  }
  return (
    <>
      {!showsOutside && (
        <View className={COLUMN}>
          <QueryNotices found={inside.found} className="mt-3" />
        </View>
      )}
      <EmptyState
        icon={history.length > 0 ? 'circle-check' : 'inbox'}
        title={
          history.length > 0 ? 'That was the last one' : 'Nothing to triage'
        }
        detail={savingCount > 0 ? 'Waiting for GitHub…' : summaryOf(triage)}
        action={
          offersOutside
            ? {label: outsideLabel(triage), onPress: triage.chooseOutside}
            : undefined
        }>
        <Button
          label="Choose another filter"
          variant="plain"
          onPress={() => setIsFiltering(true)}
        />
      </EmptyState>
      {isFiltering && (
        <TriageFilter triage={triage} onClose={() => setIsFiltering(false)} />
      )}
    </>
  );
}
