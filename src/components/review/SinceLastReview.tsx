import {useMemo, useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../domain/content';
import type {Changes} from '../../domain/review/diff';
import type {ReviewStatus} from '../../domain/review/reviewStatus';
import {countOf} from '../../domain/text';
import {useResource} from '../../stores/resource';
import {comparison} from '../../stores/review/changes';
import {Chip, FailureNotice, Notice} from '../common';

export function useSinceLastReview(
  {repository}: Content,
  {commit, files}: Changes,
  status?: ReviewStatus,
) {
  const [isWanted, setIsWanted] = useState(false);
  const from = status?.reviewedCommit;
  const range =
    repository && from && from !== commit && from !== status.headCommit
      ? {repository: repository.nameWithOwner, from, to: commit}
      : undefined;
  const compared = useResource(comparison, isWanted ? range : undefined);
  const {data} = compared;
  // Merging the base branch brings in files that aren't the pull request's.
  const newFiles = useMemo(() => {
    if (data?.kind === 'compared') {
      const ownPaths = new Set(files.map(({path}) => path));
      return data.files.filter(({path}) => ownPaths.has(path));
    }
  }, [data, files]);
  return {isOffered: Boolean(range), isWanted, setIsWanted, compared, newFiles};
}

type SinceProps = ReturnType<typeof useSinceLastReview>;

function caveatOf({compared: {data}, newFiles = []}: SinceProps) {
  if (data?.kind === 'rewritten') {
    return {
      title: 'Showing all changes',
      detail:
        'A force push replaced the commit that you reviewed, so GitHub can’t tell what is new.',
    };
  }
  if (data?.isCut) {
    return {
      title: 'Some new changes may be missing',
      detail: `GitHub compares only ${data.files.length} files.`,
    };
  }
  if (data && data.files.length > newFiles.length) {
    return {
      title: `${countOf(data.files.length - newFiles.length, 'file')} left out`,
      detail: 'Those changes came from the base branch, or undid earlier ones.',
    };
  }
}

/** The switch to only what is new, and what that view can't show. */
export function SinceLastReview(props: SinceProps) {
  const {isOffered, isWanted, setIsWanted, compared} = props;
  const caveat = caveatOf(props);
  return isOffered ? (
    <View className="px-3 py-1">
      <View className="flex-row">
        <Chip
          label="Since my last review"
          selected={isWanted}
          pending={compared.isLoading}
          onPress={() => setIsWanted(!isWanted)}
        />
      </View>
      {caveat && <Notice {...caveat} className="mb-2 mt-1" />}
      {compared.failure && !compared.data && (
        <FailureNotice
          failure={compared.failure}
          onRetry={compared.refresh}
          className="mb-2 mt-1"
        />
      )}
    </View>
  ) : null;
}
