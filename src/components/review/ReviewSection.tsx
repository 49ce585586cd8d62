import {View} from 'react-native';
import {loginOf, type Content} from '../../domain/content';
import type {ReviewSummary} from '../../domain/review';
import {countOf} from '../../domain/text';
import {useResource} from '../../stores/resource';
import {reviewSummary} from '../../stores/review/review';
import {
  Avatar,
  Card,
  Fact,
  FailureNotice,
  Row,
  SectionLabel,
  Spinner,
} from '../common';
import {VERDICT_STYLES} from '../conversation';
import {useRouter} from '../layout';
import {ChecksRow} from './ChecksRow';
import {DiffStat} from './diff';
import {ReviewButton} from './ReviewButton';

const reviewerRows = ({reviewers}: ReviewSummary) =>
  reviewers.map(({person, stance}) => {
    const login = loginOf(person);
    return (
      <Row
        key={login}
        label={login}
        tone="ink"
        leading={<Avatar person={person} />}>
        <Fact {...VERDICT_STYLES[stance]} />
      </Row>
    );
  });

/** A pull request's changes, checks and reviewers. Nothing for other items. */
export function ReviewSection({content}: {content: Content}) {
  const {openScreen} = useRouter();
  const id = content.kind === 'pull_request' ? content.id : undefined;
  const {
    data: summary,
    failure,
    notice,
    isLoading,
    refresh,
  } = useResource(reviewSummary, id);
  const cause = failure ?? notice;
  if (!id) {
    return null;
  }
  return (
    <View>
      <SectionLabel>Review</SectionLabel>
      {cause && cause.kind !== 'offline' && (
        <FailureNotice
          failure={cause}
          tone="caution"
          onRetry={refresh}
          className="mb-2.5"
        />
      )}
      <Card className="mb-2.5">
        <Row
          label="Files changed"
          // GitHub counts 0 for some large pull requests.
          value={
            summary?.fileCount ? countOf(summary.fileCount, 'file') : undefined
          }
          onPress={() => openScreen('Files', {contentId: id})}>
          {summary ? (
            <DiffStat
              additions={summary.additions}
              deletions={summary.deletions}
            />
          ) : (
            isLoading && <Spinner />
          )}
        </Row>
        {summary && (
          <Row
            label="Branch"
            value={`${summary.headBranch} → ${summary.baseBranch}`}
          />
        )}
        {summary && summary.checks.length > 0 && (
          <ChecksRow checks={summary.checks} />
        )}
        {summary && reviewerRows(summary)}
        {summary && summary.requestedTeams > 0 && (
          <Row
            label={countOf(summary.requestedTeams, 'team')}
            tone="ink"
            icon="user">
            <Fact {...VERDICT_STYLES.requested} />
          </Row>
        )}
      </Card>
      <ReviewButton content={content} />
    </View>
  );
}
