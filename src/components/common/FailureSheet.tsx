import {Button} from './Button';
import {Card} from './Card';
import {Row} from './Row';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface FailureSheetProps {
  title: string;
  subtitle?: string;
  /** Shown above the list. */
  message?: string;
  failures: {id: string; title: string; reason?: string}[];
  onRetry?(): void;
  onClose(): void;
}

/** What an action on many items could not do, and why. */
export function FailureSheet({
  message,
  failures,
  onRetry,
  ...sheet
}: FailureSheetProps) {
  const retry = () => {
    sheet.onClose();
    onRetry?.();
  };
  return (
    <Sheet
      {...sheet}
      footer={onRetry && <Button label="Retry" onPress={retry} />}>
      {message ? (
        <Text tone="ink-soft" className="mb-3">
          {message}
        </Text>
      ) : null}
      <Card>
        {failures.map(({id, title, reason}) => (
          <Row key={id} label={title} detail={reason} />
        ))}
      </Card>
    </Sheet>
  );
}
