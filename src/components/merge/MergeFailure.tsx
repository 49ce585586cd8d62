import type {Content} from '../../domain/content';
import {isRefusal, type Failure} from '../../domain/failure';
import {describeFailure} from '../../domain/failureText';
import {Notice} from '../common';
import {useOpenOnGitHub} from './useOpenOnGitHub';

/** What GitHub refuses to the app may still be possible on its site. */
export function MergeFailure({
  content,
  failure,
}: {
  content: Content;
  failure: Failure;
}) {
  const openOnGitHub = useOpenOnGitHub(content);
  return (
    <Notice
      {...describeFailure(failure)}
      tone="bad"
      action={isRefusal(failure) ? openOnGitHub : undefined}
    />
  );
}
