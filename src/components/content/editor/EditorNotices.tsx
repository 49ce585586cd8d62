import {View} from 'react-native';
import type {Attempt} from '../../../domain/content/unsaved';
import {
  disabledText,
  unlessOffline,
  type DisabledReason,
} from '../../../domain/disabledReason';
import type {Failure} from '../../../domain/failure';
import {FailureNotice, Notice} from '../../common';
import {COLUMN} from '../../layout';

export const UNCONFIRMED_TRY = {
  title: 'GitHub didn’t confirm the last try',
  detail: 'Saving again looks for it first, so that you don’t end up with two.',
};

function describeAttempt({
  title,
  issueId,
  itemId,
  projectId,
  properties,
}: Attempt) {
  if (issueId) {
    return {
      title: 'The issue was created',
      detail:
        projectId && !properties
          ? `“${title}” isn’t in the project yet. Saving again only adds it.`
          : `Saving again only gives “${title}” what it still lacks.`,
    };
  }
  return itemId
    ? {
        title: 'The draft was created',
        detail: `Saving again opens “${title}”.`,
      }
    : UNCONFIRMED_TRY;
}

interface EditorNoticesProps {
  disabledReason?: DisabledReason;
  failure?: Failure;
  /** An attempt to create that has not been seen through. */
  attempt?: Attempt;
}

export function EditorNotices({
  disabledReason,
  failure,
  attempt,
}: EditorNoticesProps) {
  const obstacle = disabledText(unlessOffline(disabledReason));
  return obstacle || failure || attempt ? (
    <View className={`${COLUMN} gap-2 pt-3`}>
      {obstacle ? <Notice tone="caution" title={obstacle} /> : null}
      {failure && <FailureNotice failure={failure} />}
      {attempt && <Notice {...describeAttempt(attempt)} />}
    </View>
  ) : null;
}
