import {useState} from 'react';
import {FlatList} from 'react-native';
import type {Content} from '../../domain/content';
import {
  checksByState,
  failedRunIds,
  overallState,
  type Check,
} from '../../domain/review';
import {rerunFailedJobs} from '../../stores/review/reruns';
import {useAccount} from '../../stores/scope';
import {
  CardSlice,
  Fact,
  Icon,
  Row,
  Sheet,
  Text,
  type FactProps,
} from '../common';
import {CHECK_FACTS} from '../content/list';
import {useOpenLink} from '../markdown';
import {WriteButton} from '../merge';

const LOOKS: Record<Check['state'], FactProps> = {
  passed: {...CHECK_FACTS.passed, label: 'Passed'},
  failed: {...CHECK_FACTS.failed, label: 'Failed'},
  running: {...CHECK_FACTS.running, label: 'Running'},
  skipped: {icon: 'circle-slash', label: 'Skipped'},
};

const OVERALL_ICONS = {
  passed: 'circle-check',
  failed: 'circle-alert',
  running: 'clock',
} as const;

interface ChecksProps {
  content: Content;
  checks: Check[];
  mayRerun: boolean;
}

function RerunButton({content, checks}: ChecksProps) {
  const account = useAccount();
  const mustWait = failedRunIds(checks).length === 0;
  return (
    <>
      <WriteButton
        target={{id: content.id, aspect: 'checks'}}
        label="Rerun failed jobs"
        icon="refresh-cw"
        disabled={mustWait}
        onPress={() => rerunFailedJobs(account, content, checks)}
      />
      {mustWait && (
        <Text size="caption" tone="ink-faint" className="pt-1.5 text-center">
          Failed jobs can be rerun once their workflow has ended.
        </Text>
      )}
    </>
  );
}

function ChecksSheet({onClose, ...props}: ChecksProps & {onClose(): void}) {
  const {checks, mayRerun} = props;
  const hasFailedJobs = checks.some(it => it.state === 'failed' && it.runId);
  const openLink = useOpenLink();
  return (
    <Sheet
      title="Checks"
      scroll={false}
      onClose={onClose}
      footer={mayRerun && hasFailedJobs && <RerunButton {...props} />}>
      <FlatList
        data={checks}
        className="grow-0"
        contentContainerClassName="px-4 pb-4 pt-1"
        renderItem={({item: {name, state, url}, index}) => (
          <CardSlice first={index === 0} last={index === checks.length - 1}>
            <Row
              label={name}
              tone="ink"
              trailingIcon="external-link"
              onPress={url ? () => openLink({url}) : undefined}>
              <Fact {...LOOKS[state]} />
            </Row>
          </CardSlice>
        )}
      />
    </Sheet>
  );
}

export function ChecksRow({checks, ...props}: ChecksProps) {
  const [isOpen, setIsOpen] = useState(false);
  const groups = checksByState(checks);
  const state = overallState(checks) ?? 'passed';
  return (
    <>
      <Row
        label="Checks"
        tone="ink"
        leading={<Icon name={OVERALL_ICONS[state]} tone={LOOKS[state].tone} />}
        onPress={() => setIsOpen(true)}>
        {groups.map(group => (
          <Text
            key={group.state}
            size="footnote"
            tone={group.state === 'failed' ? 'bad' : 'ink-faint'}>
            {`${group.checks.length} ${group.state}`}
          </Text>
        ))}
      </Row>
      {isOpen && (
        <ChecksSheet
          {...props}
          checks={groups.flatMap(group => group.checks)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
