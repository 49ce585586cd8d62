import type {Content} from '../../domain/content';
import type {Detail, Right} from '../../domain/content/detail';
import type {DisabledReason} from '../../domain/disabledReason';
import type {ProjectSummary} from '../../domain/project';
import {ownerAndName} from '../../domain/repository';
import {nameKey} from '../../domain/text';
import {
  useDisabledReason,
  useProjectDisabledReason,
} from '../edit/disabledReasons';
import {useResource} from '../resource';
import {contentDetail} from './contentDetail';

function refusalOf(
  content: Content,
  detail: Detail,
  right: Right,
): DisabledReason | undefined {
  const repository = content.repository?.nameWithOwner ?? '';
  if (detail.isRepositoryArchived) {
    return {kind: 'archived', repository};
  }
  return detail.rights[right] === false
    ? {kind: right === 'text' ? 'notAuthor' : 'needsTriage', repository}
    : undefined;
}

/**
 * Why a part of the content can't be changed now, or undefined if it can.
 * Until the rights are known nothing is disabled: GitHub has the last word anyway.
 */
export function useContentDisabledReason(
  content: Content | undefined,
  right: Right,
): DisabledReason | undefined {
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
): DisabledReason | undefined {
  const {owner} = ownerAndName(repository?.nameWithOwner ?? '');
  return kind === 'issue' && nameKey(owner) === nameKey(ownerLogin)
    ? undefined
    : {kind: 'outsideOrganization', organization: ownerLogin};
}
