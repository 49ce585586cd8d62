import {useEffect} from 'react';
import {disabledText, unlessOffline} from '../../../../domain/disabledReason';
import {titleOf, type Entry} from '../../../../domain/project';
import {editedDateWarning} from '../../../../domain/project/fieldValues';
import {projectFieldOf} from '../../../../domain/projectView/shownFields';
import type {ShownField} from '../../../../domain/projectView/viewConfig';
import {
  issueFieldDisabledReason,
  useContentDisabledReason,
} from '../../../../stores/content/disabledReasons';
import {useAskedItem} from '../../../../stores/edit';
import {setItemField} from '../../../../stores/projectItem/fieldEdits';
import {useAccount} from '../../../../stores/scope';
import {useToasts} from '../../../../stores/toastStore';
import {CONTENT_PICKERS, FieldSheet} from '../../../content/properties';
import {propertyOf} from './cellEdits';

interface CellPickerProps {
  entry: Entry;
  shown: ShownField;
  onClose(): void;
}

/** Rows don't hold the rights to an issue, so a refusal is only known once its cell is tapped. */
function useRefusal({entry, shown, onClose}: CellPickerProps) {
  const {content, project} = entry;
  const isIssueField = Boolean(projectFieldOf(shown, project)?.issueFieldId);
  const right = isIssueField ? 'issueFields' : propertyOf(entry, shown);
  const ofRights = useContentDisabledReason(
    right && content,
    right ?? 'issueFields',
  );
  const ofOwner =
    isIssueField && content && issueFieldDisabledReason(content, project);
  const message = disabledText(ofOwner || unlessOffline(ofRights));
  const showToast = useToasts(state => state.show);
  useEffect(() => {
    if (message) {
      showToast({message});
      onClose();
    }
  }, [message, showToast, onClose]);
  return message;
}

/** The same picker as on the item's own screen. */
export function CellPicker(props: CellPickerProps) {
  const {entry, shown, onClose} = props;
  const {item, content, project} = entry;
  const account = useAccount();
  const field = projectFieldOf(shown, project);
  const property = propertyOf(entry, shown);
  const asked = useAskedItem(item);

  if (useRefusal(props)) {
    return null;
  }
  if (content && property) {
    const Picker = CONTENT_PICKERS[property];
    return <Picker content={content} onClose={onClose} />;
  }
  return field ? (
    <FieldSheet
      field={field}
      value={asked.fieldValues[field.id]}
      subtitle={titleOf(entry)}
      warningFor={value =>
        editedDateWarning(project, ({id}) => item.fieldValues[id], field, value)
      }
      onSave={change => setItemField(account, {...change, item})}
      onClose={onClose}
    />
  ) : null;
}
