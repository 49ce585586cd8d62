import {version} from '../../../package.json';
import {Card, Row, SectionLabel} from '../common';
import {useRouter} from '../layout';
import {IndependenceNote} from './IndependenceNote';

export function AboutSection() {
  const {openScreen} = useRouter();
  return (
    <>
      <SectionLabel>About</SectionLabel>
      <Card>
        <Row label="Version" value={version} />
        <Row
          label="Privacy policy"
          tone="ink-soft"
          onPress={() => openScreen('Privacy')}
        />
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
