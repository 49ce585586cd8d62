import {View} from 'react-native';
import {Card, Row, SectionLabel} from '../common';

/** What the service will keep, said before anyone connects. */
export function HeldData() {
  return (
    <View>
      <SectionLabel>What the service will hold</SectionLabel>
      <Card>
        <Row
          icon="key-round"
          label="Its own GitHub token, encrypted"
          detail="GitHub’s scopes cover your repositories and projects. It reads pull request states and changes only Status."
        />
        <Row
          icon="list-checks"
          label="Your rules and last 20 events"
          detail="With the titles of their items, and the ids of items that have pull requests."
        />
        <Row
          icon="user"
          label="Your GitHub user id and subscription"
          detail="Only these stay after you disconnect. Everything else is deleted, and the token is revoked."
        />
      </Card>
    </View>
  );
}
