import {useState} from 'react';
import {View} from 'react-native';
import {isClosed, loginOf, type Content} from '../../domain/content';
import {
  overallStance,
  requestedLogins,
  type ReviewerNames,
  type ReviewSummary,
} from '../../domain/review';
import {countOf} from '../../domain/text';
import {useIsOnline} from '../../stores/deviceStore';
import {useIsPending} from '../../stores/edit';
import {useResource} from '../../stores/resource';
import {requestedTeams, setReviewRequests} from '../../stores/review/reviewers';
import {useAccount} from '../../stores/scope';
import {
  Avatar,
  Avatars,
  Card,
  Fact,
  Icon,
  IconButton,
  Row,
  Sheet,
} from '../common';
import {VERDICT_STYLES} from '../conversation';
import {WriteButton} from '../merge';
import {ReviewerPicker} from './ReviewerPicker';

interface ReviewersProps {
  content: Content;
  summary: ReviewSummary;
}

interface RequestToggleProps extends Partial<ReviewerNames> {
  content: Content;
  isRequested: boolean;
}

function RequestToggle({content, isRequested, ...names}: RequestToggleProps) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const isPending = useIsPending(content.id, 'reviewers');
  const name = (names.logins ?? names.teams)?.join();
  return (
    <View className="-my-2.5 -mr-2">
      <IconButton
        variant="plain"
        icon={isRequested ? 'x' : 'refresh-cw'}
        label={
          isRequested
            ? `Remove the request to ${name}`
            : `Request another review from ${name}`
        }
        disabled={!isOnline || isPending}
        onPress={() => setReviewRequests(account, content, names, !isRequested)}
      />
    </View>
  );
}

function ReviewersSheet({
  content,
  summary,
  onClose,
}: ReviewersProps & {onClose(): void}) {
  const {readOrganizations} = useAccount().access;
  const [isPicking, setIsPicking] = useState(false);
  const {reviewers, requestedTeams: teamCount} = summary;
  const {data: teams = []} = useResource(
    requestedTeams,
    readOrganizations && teamCount > 0 ? content.id : undefined,
  );
  const mayRequest = summary.mayRequestReviews && !isClosed(content);

  if (isPicking) {
    return (
      <ReviewerPicker
        content={content}
        requested={{logins: requestedLogins(reviewers), teams}}
        onClose={() => setIsPicking(false)}
      />
    );
  }
  return (
    <Sheet
      title="Reviewers"
      onClose={onClose}
      footer={
        mayRequest && (
          <WriteButton
            target={{id: content.id, aspect: 'reviewers'}}
            label="Request reviewers"
            icon="plus"
            onPress={() => setIsPicking(true)}
          />
        )
      }>
      <Card>
        {reviewers.map(({person, stance, isBot}) => (
          <Row
            key={loginOf(person)}
            label={loginOf(person)}
            tone="ink"
            leading={<Avatar person={person} />}>
            <Fact {...VERDICT_STYLES[stance]} />
            {mayRequest && person && !isBot && (
              <RequestToggle
                content={content}
                logins={[person.login]}
                isRequested={stance === 'requested'}
              />
            )}
          </Row>
        ))}
        {teams.map(slug => (
          <Row key={slug} label={slug} tone="ink" icon="users">
            <Fact {...VERDICT_STYLES.requested} />
            {mayRequest && (
              <RequestToggle content={content} teams={[slug]} isRequested />
            )}
          </Row>
        ))}
        {teamCount > teams.length && (
          <Row
            label={countOf(teamCount - teams.length, 'team')}
            tone="ink"
            icon="users">
            <Fact {...VERDICT_STYLES.requested} />
          </Row>
        )}
        {reviewers.length + teamCount === 0 && (
          <Row label="Nobody has been asked" tone="ink-faint" />
        )}
      </Card>
    </Sheet>
  );
}

export function ReviewersRow({content, summary}: ReviewersProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isPending = useIsPending(content.id, 'reviewers');
  const {reviewers, requestedTeams: teamCount} = summary;
  const stance = overallStance(summary);
  const {icon, tone, label} = stance
    ? VERDICT_STYLES[stance]
    : ({icon: 'users', tone: undefined, label: 'None'} as const);
  return (
    <>
      <Row
        label="Reviewers"
        aria-label={`Reviewers: ${label}`}
        tone="ink"
        leading={<Icon name={icon} tone={tone} />}
        value={stance ? undefined : label}
        pending={isPending}
        onPress={() => setIsOpen(true)}>
        {teamCount > 0 && (
          <Fact icon="users" label={countOf(teamCount, 'team')} />
        )}
        <Avatars people={reviewers.flatMap(({person}) => person ?? [])} />
      </Row>
      {isOpen && (
        <ReviewersSheet
          content={content}
          summary={summary}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
