import {version} from '../../../package.json';
import {openScreen} from '../../navigation/routes';
import {Card, Row, SectionLabel} from '../common';
import {IndependenceNote} from './IndependenceNote';

export function AboutSection() {
  return (
    <>
      <SectionLabel>About</SectionLabel>
      <Card>
        <Row label="Version" value={version} />
        <Row
          label="Licences"
          tone="ink-soft"
          onPress={() => openScreen('Licences')}
        />
      </Card>
      <IndependenceNote />
    </>
  );
}
