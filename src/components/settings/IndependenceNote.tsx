import {Text} from '../common';

export function IndependenceNote() {
  return (
    <Text size="caption" tone="ink-faint" className="pt-6 text-center">
      An independent app, not affiliated with GitHub.{'\n'}No analytics.
    </Text>
  );
}
