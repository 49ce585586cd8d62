import {useState} from 'react';
import {velocityOf} from '../../../domain/planning/sprints';
import type {Planning} from '../../../stores/planning/usePlanning';
import {Row} from '../../common';
import {VelocityChart} from '../charts/VelocityChart';
import {EntriesSheet, sectionsOf} from '../EntryList';
import {Section} from '../Section';
import {figureText, progressText, unitText} from '../wording';

export function Velocity({planning}: {planning: Planning}) {
  const {sprints, measure} = planning;
  const [listedId, setListedId] = useState<string>();
  const listed = sprints.find(({iteration}) => iteration.id === listedId);
  const velocity = velocityOf(sprints);
  if (!velocity) {
    return (
      <Section label="Velocity">
        <Row label="It shows once a sprint has ended." tone="ink-soft" />
      </Section>
    );
  }
  return (
    <>
      <Section label={`Velocity · ${figureText(velocity.average)} on average`}>
        <VelocityChart
          sprints={velocity.sprints}
          onPress={({iteration}) => setListedId(iteration.id)}
        />
      </Section>
      {listed && (
        <EntriesSheet
          title={listed.iteration.title}
          subtitle={`${progressText(listed)} ${unitText(measure)}`}
          sections={sectionsOf(listed)}
          measure={measure}
          onClose={() => setListedId(undefined)}
        />
      )}
    </>
  );
}
