import type {Action} from './Button';
import {Card} from './Card';
import type {IconName} from './icons';
import {Row} from './Row';
import {Sheet} from './Sheet';

export interface SheetAction extends Action {
  icon?: IconName;
  detail?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  /** Called before the chosen action, which may then open another sheet. */
  onClose(): void;
}

export function ActionSheet({actions, ...sheet}: ActionSheetProps) {
  return (
    <Sheet {...sheet}>
      <Card>
        {actions.map(({destructive, onPress, ...row}) => (
          <Row
            key={row.label}
            {...row}
            tone={destructive ? 'bad' : undefined}
            trailingIcon={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
