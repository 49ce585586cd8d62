import {useUnseenCount} from '../../stores/myWork/mentions';
import {Card, Row, Text} from '../common';
import {useRouter} from '../layout';

export function MentionsRow({contentIds}: {contentIds?: string[]}) {
  const {openScreen} = useRouter();
  const unseen = useUnseenCount(contentIds);
  return (
    <Card className="mt-3">
      <Row
        icon="at-sign"
        label="Mentions"
        tone="ink"
        onPress={() => openScreen('Mentions')}>
        {unseen > 0 && (
          <Text size="footnote" tone="ink-soft">{`${unseen} new`}</Text>
        )}
      </Row>
    </Card>
  );
}
