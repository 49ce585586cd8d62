import {memo} from 'react';
import type {Content} from '../../../domain/content';
import {disabledText} from '../../../domain/disabledReason';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import type {Steps} from '../../../stores/navigation/itemLists';
import {Button, IconButton} from '../../common';
import {usePaneFrame, useRouter} from '../../layout';

function StepButtons({steps: {previous, next}}: {steps: Steps}) {
  const {stepTo} = useRouter();
  return (
    <>
      <IconButton
        icon="chevron-up"
        label="Previous item"
        disabled={!previous}
        onPress={() => previous && stepTo(previous)}
      />
      <IconButton
        icon="chevron-down"
        label="Next item"
        disabled={!next}
        onPress={() => next && stepTo(next)}
      />
    </>
  );
}

function EditButton({content}: {content: Content}) {
  const {openScreen} = useRouter();
  const disabledReason = useContentDisabledReason(content, 'text');
  return (
    <Button
      label="Edit"
      variant="secondary"
      compact
      disabled={Boolean(disabledReason)}
      hint={disabledText(disabledReason)}
      onPress={() =>
        openScreen('Editor', {mode: 'edit', contentId: content.id})
      }
      className="px-[3px]"
    />
  );
}

interface TopBarActionsProps {
  /** Missing while it loads, or if it can't be shown. */
  content?: Content;
  steps?: Steps;
}

export const TopBarActions = memo(function Actions({
  content,
  steps,
}: TopBarActionsProps) {
  const pane = usePaneFrame();
  return (
    <>
      {steps && <StepButtons steps={steps} />}
      {pane && (
        <IconButton
          icon={pane.isExpanded ? 'minimize-2' : 'maximize-2'}
          label={pane.isExpanded ? 'Collapse' : 'Expand'}
          onPress={pane.toggleExpanded}
        />
      )}
      {content && <EditButton content={content} />}
    </>
  );
});
