import {Button} from './Button';
import {Card} from './Card';
import {Row} from './Row';
import {Sheet} from './Sheet';

interface FailureSheetProps {
  title: string;
  subtitle?: string;
  failures: {id: string; title: string; reason?: string}[];
  onRetry?(): void;
  onClose(): void;
}

/** What an action on many items could not do, and why. */
export function FailureSheet({failures, onRetry, ...sheet}: FailureSheetProps) {
  const retry = () => {
    sheet.onClose();
    onRetry?.();
  };
  return (
    <Sheet
      {...sheet}
      footer={onRetry && <Button label="Retry" onPress={retry} />}>
      <Card>
        {failures.map(({id, title, reason}) => (
          <Row key={id} label={title} detail={reason} />
        ))}
      </Card>
    </Sheet>
  );
}
