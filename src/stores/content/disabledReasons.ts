import type {Content} from '../../domain/content';
import type {Detail, Right} from '../../domain/content/detail';
import type {ProjectSummary} from '../../domain/project';
import {ownerAndName} from '../../domain/repository';
import {nameKey} from '../../domain/text';
import {
  useDisabledReason,
  useProjectDisabledReason,
} from '../edit/disabledReasons';
import {useResource} from '../resource';
import {contentDetail} from './contentDetail';

function refusalOf({repository}: Content, detail: Detail, right: Right) {
  const name = repository?.nameWithOwner;
  if (detail.isRepositoryArchived) {
    return `${name} is archived`;
  }
  if (detail.rights[right] !== false) {
    return undefined;
  }
  return right === 'text'
    ? `Only the author and people with write access to ${name} can edit this`
    : `Needs triage access to ${name}`;
}

/**
 * Why a part of the content can't be changed now, or undefined if it can.
 * Until the rights are known nothing is barred: GitHub has the last word anyway.
 */
export function useContentDisabledReason(
  content: Content | undefined,
  right: Right,
): string | undefined {
  const detail = useResource(contentDetail, content?.id).data;
  const ofProject = useProjectDisabledReason({
    viewerCanUpdate: detail?.rights[right] ?? true,
  });
  const ofRepository = useDisabledReason(
    content && detail && refusalOf(content, detail, right),
  );
  return content?.kind === 'draft' ? ofProject : ofRepository;
}

/** An organization's fields exist only on that organization's issues. */
export function issueFieldDisabledReason(
  {kind, repository}: Content,
  {ownerLogin}: ProjectSummary,
): string | undefined {
  const {owner} = ownerAndName(repository?.nameWithOwner ?? '');
  return kind === 'issue' && nameKey(owner) === nameKey(ownerLogin)
    ? undefined
    : `Only for issues in ${ownerLogin}`;
}
