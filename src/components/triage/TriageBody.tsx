import {useEffect, useRef, type ComponentRef} from 'react';
import {View, type ScrollView} from 'react-native';
import {referenceOf} from '../../domain/content';
import type {Triage} from '../../stores/triage/useTriage';
import {useIsWide} from '../../theme';
import {
  Card,
  FailureNotice,
  Row,
  SectionLabel,
  useAnnouncement,
  useDoubleTapGuard,
} from '../common';
import {ContentIcon} from '../content/list';
import {ScrollBody, WIDE_PAGE} from '../layout';
import {QueryNotices} from '../projectView/filter/QueryNotices';
import {CandidateCard} from './CandidateCard';
import {Choices} from './Choices';
import {QueueEnd} from './QueueEnd';
import {useUsualChoices} from './useUsualChoices';

const UP_NEXT_COUNT = 5;

function UpNext({triage: {queue, show}}: {triage: Triage}) {
  const coming = queue.slice(1, 1 + UP_NEXT_COUNT);
  return coming.length > 0 ? (
    <>
      <SectionLabel>Up next</SectionLabel>
      <Card>
        {coming.map(content => (
          <Row
            key={content.id}
            leading={<ContentIcon content={content} size={16} />}
            label={content.title}
            detail={referenceOf(content)}
            trailingIcon={null}
            onPress={() => show(content)}
          />
        ))}
      </Card>
    </>
  ) : null;
}

export function TriageBody({triage}: {triage: Triage}) {
  const {current, planning, failures} = triage;
  const isWide = useIsWide();
  const usual = useUsualChoices(planning);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const id = current?.content.id;
  useAnnouncement(current?.content.title);
  useDoubleTapGuard(id);
  useEffect(() => {
    scroller.current?.scrollTo({y: 0, animated: false});
  }, [id]);
  if (!current) {
    return <QueueEnd triage={triage} />;
  }

  const failure = failures[current.content.id];
  const reading = (
    <View className="gap-3">
      {!triage.showsOutside && <QueryNotices found={triage.inside.found} />}
      {failure && <FailureNotice failure={failure} />}
      <CandidateCard
        key={id}
        candidate={current}
        projectId={planning.project.id}
      />
    </View>
  );
  const choices = <Choices triage={triage} candidate={current} usual={usual} />;
  return isWide ? (
    <View className={`${WIDE_PAGE} flex-1 flex-row`}>
      <View className="flex-1">
        <ScrollBody ref={scroller}>
          {reading}
          <UpNext triage={triage} />
        </ScrollBody>
      </View>
      <View className="flex-1">
        <ScrollBody>{choices}</ScrollBody>
      </View>
    </View>
  ) : (
    <ScrollBody ref={scroller}>
      {reading}
      {choices}
    </ScrollBody>
  );
}
