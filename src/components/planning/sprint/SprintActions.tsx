import {useState} from 'react';
import {View} from 'react-native';
import {disabledText, unlessOffline} from '../../../domain/disabledReason';
import {useBulk} from '../../../stores/edit/bulkStore';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {Button, ButtonRow, Text} from '../../common';
import {BulkProgress} from '../../projectView/actions/BulkProgress';
import {AddItemsSheet} from './AddItemsSheet';
import {CloseSprintSheet} from './CloseSprintSheet';
import type {SprintProps} from './types';

export function SprintActions(props: SprintProps) {
  const {timing} = props.sprint;
  const reason = useProjectDisabledReason(props.planning.project);
  const isBulkRunning = useBulk(({progress}) => progress !== undefined);
  const [isAdding, setIsAdding] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const access = {disabled: Boolean(reason), hint: disabledText(reason)};

  if (isBulkRunning && !isAdding && !isClosing) {
    return <BulkProgress />;
  }
  return (
    <View className="gap-2">
      {unlessOffline(reason) && (
        <Text size="caption" tone="ink-faint" className="text-center">
          {access.hint}
        </Text>
      )}
      <ButtonRow>
        {timing !== 'past' && (
          <Button
            {...access}
            label="Add items"
            variant={timing === 'future' ? 'primary' : 'secondary'}
            onPress={() => setIsAdding(true)}
            className="min-w-[45%] grow"
          />
        )}
        {timing !== 'future' && (
          <Button
            {...access}
            label="Close sprint"
            onPress={() => setIsClosing(true)}
            className="min-w-[45%] grow"
          />
        )}
      </ButtonRow>
      {isAdding && (
        <AddItemsSheet {...props} onClose={() => setIsAdding(false)} />
      )}
      {isClosing && (
        <CloseSprintSheet {...props} onClose={() => setIsClosing(false)} />
      )}
    </View>
  );
}
