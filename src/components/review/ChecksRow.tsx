import {useState} from 'react';
import {FlatList} from 'react-native';
import {checksByState, type Check} from '../../domain/review';
import {CardSlice, Fact, Row, Sheet, type FactProps} from '../common';
import {CHECK_FACTS} from '../content/list';
import {useOpenLink} from '../markdown';

const LOOKS: Record<Check['state'], FactProps> = {
  passed: {...CHECK_FACTS.passed, label: 'Passed'},
  failed: {...CHECK_FACTS.failed, label: 'Failed'},
  running: {...CHECK_FACTS.running, label: 'Running'},
  skipped: {icon: 'circle-slash', label: 'Skipped'},
};

function ChecksSheet({checks, onClose}: {checks: Check[]; onClose(): void}) {
  const openLink = useOpenLink();
  return (
    <Sheet title="Checks" scroll={false} onClose={onClose}>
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

export function ChecksRow({checks}: {checks: Check[]}) {
  const [isOpen, setIsOpen] = useState(false);
  const groups = checksByState(checks);
  return (
    <>
      <Row label="Checks" onPress={() => setIsOpen(true)}>
        {groups.map(group => (
          <Fact
            key={group.state}
            {...LOOKS[group.state]}
            label={`${group.checks.length} ${group.state}`}
          />
        ))}
      </Row>
      {isOpen && (
        <ChecksSheet
          checks={groups.flatMap(group => group.checks)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
