/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
export type ArchiveProjectV2ItemInput = {
  clientMutationId?: string | null | undefined;
  itemId: string | number;
  projectId: string | number;
};

export type ClearProjectV2ItemFieldValueInput = {
  clientMutationId?: string | null | undefined;
  fieldId: string | number;
  itemId: string | number;
  projectId: string | number;
};

export type IssueEventConfidenceLevel =
  | 'HIGH'
  | 'LOW'
  | 'MEDIUM';

export type IssueFieldCreateOrUpdateInput = {
  confidence?: IssueEventConfidenceLevel | null | undefined;
  dateValue?: string | null | undefined;
  delete?: boolean | null | undefined;
  fieldId: string | number;
  multiSelectOptionIds?: Array<string | number> | null | undefined;
  numberValue?: number | null | undefined;
  rationale?: string | null | undefined;
  singleSelectOptionId?: string | number | null | undefined;
  suggest?: boolean | null | undefined;
  textValue?: string | null | undefined;
};

export type ProjectV2FieldValue = {
  date?: string | null | undefined;
  iterationId?: string | null | undefined;
  multiSelectOptionIds?: Array<string> | null | undefined;
  number?: number | null | undefined;
  singleSelectOptionId?: string | null | undefined;
  text?: string | null | undefined;
};

export type SetIssueFieldValueInput = {
  clientMutationId?: string | null | undefined;
  issueFields: Array<IssueFieldCreateOrUpdateInput>;
  issueId: string | number;
};

export type UnarchiveProjectV2ItemInput = {
  clientMutationId?: string | null | undefined;
  itemId: string | number;
  projectId: string | number;
};

export type UpdateProjectV2ItemFieldValueInput = {
  clientMutationId?: string | null | undefined;
  fieldId: string | number;
  itemId: string | number;
  projectId: string | number;
  value: ProjectV2FieldValue;
};

export type UpdateProjectV2ItemPositionInput = {
  afterId?: string | number | null | undefined;
  clientMutationId?: string | null | undefined;
  itemId: string | number;
  projectId: string | number;
};

export type SetFieldValueMutationVariables = Exact<{
  input: UpdateProjectV2ItemFieldValueInput;
}>;


export type SetFieldValueMutation = { updateProjectV2ItemFieldValue: { projectV2Item: { id: string } | null } | null };

export type ClearFieldValueMutationVariables = Exact<{
  input: ClearProjectV2ItemFieldValueInput;
}>;


export type ClearFieldValueMutation = { clearProjectV2ItemFieldValue: { projectV2Item: { id: string } | null } | null };

export type SetIssueFieldValueMutationVariables = Exact<{
  input: SetIssueFieldValueInput;
}>;


export type SetIssueFieldValueMutation = { setIssueFieldValue: { issue: { id: string } | null } | null };

export type ArchiveItemMutationVariables = Exact<{
  input: ArchiveProjectV2ItemInput;
}>;


export type ArchiveItemMutation = { archiveProjectV2Item: { item: { id: string } | null } | null };

export type UnarchiveItemMutationVariables = Exact<{
  input: UnarchiveProjectV2ItemInput;
}>;


export type UnarchiveItemMutation = { unarchiveProjectV2Item: { item: { id: string } | null } | null };

export type PlaceItemMutationVariables = Exact<{
  input: UpdateProjectV2ItemPositionInput;
}>;


export type PlaceItemMutation = { updateProjectV2ItemPosition: { clientMutationId: string | null } | null };


export const SetFieldValueDocument = gql`
    mutation SetFieldValue($input: UpdateProjectV2ItemFieldValueInput!) {
  updateProjectV2ItemFieldValue(input: $input) {
    projectV2Item {
      id
    }
  }
}
    ` as unknown as DocumentNode<SetFieldValueMutation, SetFieldValueMutationVariables>;
export const ClearFieldValueDocument = gql`
    mutation ClearFieldValue($input: ClearProjectV2ItemFieldValueInput!) {
  clearProjectV2ItemFieldValue(input: $input) {
    projectV2Item {
      id
    }
  }
}
    ` as unknown as DocumentNode<ClearFieldValueMutation, ClearFieldValueMutationVariables>;
export const SetIssueFieldValueDocument = gql`
    mutation SetIssueFieldValue($input: SetIssueFieldValueInput!) {
  setIssueFieldValue(input: $input) {
    issue {
      id
    }
  }
}
    ` as unknown as DocumentNode<SetIssueFieldValueMutation, SetIssueFieldValueMutationVariables>;
export const ArchiveItemDocument = gql`
    mutation ArchiveItem($input: ArchiveProjectV2ItemInput!) {
  archiveProjectV2Item(input: $input) {
    item {
      id
    }
  }
}
    ` as unknown as DocumentNode<ArchiveItemMutation, ArchiveItemMutationVariables>;
export const UnarchiveItemDocument = gql`
    mutation UnarchiveItem($input: UnarchiveProjectV2ItemInput!) {
  unarchiveProjectV2Item(input: $input) {
    item {
      id
    }
  }
}
    ` as unknown as DocumentNode<UnarchiveItemMutation, UnarchiveItemMutationVariables>;
export const PlaceItemDocument = gql`
    mutation PlaceItem($input: UpdateProjectV2ItemPositionInput!) {
  updateProjectV2ItemPosition(input: $input) {
    clientMutationId
  }
}
    ` as unknown as DocumentNode<PlaceItemMutation, PlaceItemMutationVariables>;