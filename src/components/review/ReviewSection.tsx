import {View} from 'react-native';
import type {Content} from '../../domain/content';
import {requestedLogins} from '../../domain/review';
import {countOf} from '../../domain/text';
import {useResource} from '../../stores/resource';
import {useFileCount} from '../../stores/review/changes';
import {reviewSummary} from '../../stores/review/review';
import {useAccount} from '../../stores/scope';
import {
  Card,
  EmptySection,
  FailureNotice,
  Row,
  Skeleton,
  Spinner,
  Text,
} from '../common';
import {useRouter} from '../layout';
import {MergeBox} from '../merge';
import {ChecksRow} from './ChecksRow';
import {DiffStat} from './diff';
import {ReviewButton} from './ReviewButton';
import {ReviewersRow} from './ReviewersRow';

interface ReviewSectionProps {
  content: Content;
  /** What is above may still push it, so it is only an outline. */
  mayMove: boolean;
  /** Its first answer is still to come, so only its first row is in place. */
  mayGrow: boolean;
}

/** A pull request's changes, checks, reviewers and merge. Nothing for other items. */
export function ReviewSection({content, mayMove, mayGrow}: ReviewSectionProps) {
  const {openScreen} = useRouter();
  const {viewer} = useAccount();
  const id = content.kind === 'pull_request' ? content.id : undefined;
  const {
    data: summary,
    failure,
    notice,
    isLoading,
    refresh,
  } = useResource(reviewSummary, id);
  const fileCount = useFileCount(content.id, summary);
  const cause = failure ?? notice;
  if (!id) {
    return null;
  }
  if (mayMove) {
    return <Skeleton isShort className="pt-4" />;
  }
  const isAsked = requestedLogins(summary?.reviewers ?? []).includes(
    viewer.login,
  );
  return (
    <View className="gap-2.5 pt-4">
      {cause && cause.kind !== 'offline' && (
        <FailureNotice failure={cause} tone="caution" onRetry={refresh} />
      )}
      <Card>
        <Row
          label="Files changed"
          detail={
            summary &&
            `${summary.merge.headBranch} → ${summary.merge.baseBranch}`
          }
          icon="file-diff"
          tone="ink"
          onPress={() => openScreen('Files', {contentId: id})}>
          {summary ? (
            <View className="items-end">
              {/* GitHub counts 0 for some large pull requests. */}
              {fileCount > 0 && (
                <Text size="footnote" tone="ink-faint">
                  {countOf(fileCount, 'file')}
                </Text>
              )}
              <DiffStat
                additions={summary.additions}
                deletions={summary.deletions}
              />
            </View>
          ) : (
            isLoading && <Spinner />
          )}
        </Row>
        {summary && !summary.checks && (content.checks || !isLoading) && (
          <Row
            label="Checks"
            value={isLoading ? 'Waiting for GitHub' : undefined}
            detail={
              isLoading ? undefined : 'They couldn’t be read. Tap to try again.'
            }
            icon={isLoading ? 'clock' : 'triangle-alert'}
            trailingIcon="refresh-cw"
            busy={isLoading}
            onPress={refresh}
          />
        )}
        {summary?.checks?.[0] && (
          <ChecksRow
            content={content}
            checks={summary.checks}
            mayRerun={summary.mayRerun}
          />
        )}
        {summary && <ReviewersRow content={content} summary={summary} />}
        {summary && (
          <MergeBox
            key={id}
            content={content}
            merge={summary.merge}
            checks={summary.checks}
            isSecondary={isAsked}
          />
        )}
      </Card>
      {cause?.kind === 'offline' && (
        <EmptySection>Offline — no saved checks or reviews</EmptySection>
      )}
      {mayGrow ? (
        <Skeleton rows={3} isShort />
      ) : (
        <ReviewButton
          key={id}
          content={content}
          variant={isAsked ? undefined : 'secondary'}
        />
      )}
    </View>
  );
}
