/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
export type IssueStateReason =
  | 'COMPLETED'
  | 'DUPLICATE'
  | 'NOT_PLANNED'
  | 'REOPENED';

export type EventTargetFragment = { number: number, title: string, url: string };

export type EventRow_GMyxbCGaRsnZrMw3K4dKknFoPeJmmgfuCahIoRgTcV4_Fragment = (
  { id: string }
  & { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertToDraftEvent' }
);

export type EventRow_UanwY6jcKopkWuXar7Gt3iuo1BuMmtzXlWqAvazu7A_Fragment = (
  { id: string }
  & { __typename: 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'DemilestonedEvent' | 'DeployedEvent' | 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' }
);

export type EventRow_IqpA8EffGrAuMccnVgIe3IVcRpW9dnKvz2NQn3djTlQ_Fragment = (
  { id: string }
  & { __typename: 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReviewDismissedEvent' | 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' }
);

export type EventRow_CwQiPsHpwzZl7t3B4zWmk7rJSjuAJmRfyBvPzwcNi_Fragment = (
  { id: string }
  & { __typename: 'SubscribedEvent' | 'TransferredEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
);

export type EventRow_AssignedEvent_UnassignedEvent_Fragment = (
  { id: string, createdAt: string, actor: { login: string } | null, assignee: { login: string } | null }
  & { __typename: 'AssignedEvent' | 'UnassignedEvent' }
);

export type EventRow_ClosedEvent_Fragment = (
  { id: string, createdAt: string, stateReason: IssueStateReason | null, actor: { login: string } | null, duplicateOf?: { number: number, title: string, url: string } | null }
  & { __typename: 'ClosedEvent' }
);

export type EventRow_CrossReferencedEvent_Fragment = (
  { id: string, createdAt: string, actor: { login: string } | null, source: { number: number, title: string, url: string } }
  & { __typename: 'CrossReferencedEvent' }
);

export type EventRow_QFzOdIs6aqoE7woE3izzyhT1aqhTe5e0Iu6dFo4Ni_Fragment = (
  { id: string, createdAt: string, actor: { login: string } | null }
  & { __typename: 'HeadRefForcePushedEvent' | 'MergedEvent' | 'ReadyForReviewEvent' | 'ReopenedEvent' }
);

export type EventRow_LabeledEvent_UnlabeledEvent_Fragment = (
  { id: string, createdAt: string, actor: { login: string } | null, label: { name: string } }
  & { __typename: 'LabeledEvent' | 'UnlabeledEvent' }
);

export type EventRow_PullRequestCommit_Fragment = (
  { id: string, commit: { abbreviatedOid: string, committedDate: string, author: { name: string | null, user: { login: string } | null } | null } }
  & { __typename: 'PullRequestCommit' }
);

export type EventRow_PullRequestRevisionMarker_Fragment = { __typename: 'PullRequestRevisionMarker' };

export type EventRow_ReferencedEvent_Fragment = (
  { id: string, createdAt: string, actor: { login: string } | null, mention: { abbreviatedOid: string, url: string } | null }
  & { __typename: 'ReferencedEvent' }
);

export type EventRowFragment =
  | EventRow_GMyxbCGaRsnZrMw3K4dKknFoPeJmmgfuCahIoRgTcV4_Fragment
  | EventRow_UanwY6jcKopkWuXar7Gt3iuo1BuMmtzXlWqAvazu7A_Fragment
  | EventRow_IqpA8EffGrAuMccnVgIe3IVcRpW9dnKvz2NQn3djTlQ_Fragment
  | EventRow_CwQiPsHpwzZl7t3B4zWmk7rJSjuAJmRfyBvPzwcNi_Fragment
  | EventRow_AssignedEvent_UnassignedEvent_Fragment
  | EventRow_ClosedEvent_Fragment
  | EventRow_CrossReferencedEvent_Fragment
  | EventRow_QFzOdIs6aqoE7woE3izzyhT1aqhTe5e0Iu6dFo4Ni_Fragment
  | EventRow_LabeledEvent_UnlabeledEvent_Fragment
  | EventRow_PullRequestCommit_Fragment
  | EventRow_PullRequestRevisionMarker_Fragment
  | EventRow_ReferencedEvent_Fragment
;

export type StatusChangeRowFragment = (
  { id: string, createdAt: string, previousStatus: string, status: string, actor: { login: string } | null, project: { title: string } | null }
  & { __typename: 'ProjectV2ItemStatusChangedEvent' }
);

export const EventTargetFragmentDoc = gql`
    fragment EventTarget on ReferencedSubject {
  ... on Issue {
    number
    title
    url
  }
  ... on PullRequest {
    number
    title
    url
  }
}
    ` as unknown as DocumentNode<EventTargetFragment, unknown>;
export const EventRowFragmentDoc = gql`
    fragment EventRow on PullRequestTimelineItems {
  __typename
  ... on Node {
    id
  }
  ... on AssignedEvent {
    createdAt
    actor {
      login
    }
    assignee {
      ... on Actor {
        login
      }
    }
  }
  ... on UnassignedEvent {
    createdAt
    actor {
      login
    }
    assignee {
      ... on Actor {
        login
      }
    }
  }
  ... on LabeledEvent {
    createdAt
    actor {
      login
    }
    label {
      name
    }
  }
  ... on UnlabeledEvent {
    createdAt
    actor {
      login
    }
    label {
      name
    }
  }
  ... on ClosedEvent {
    createdAt
    actor {
      login
    }
    stateReason
    duplicateOf @include(if: true) {
      ...EventTarget
    }
  }
  ... on ReopenedEvent {
    createdAt
    actor {
      login
    }
  }
  ... on CrossReferencedEvent {
    createdAt
    actor {
      login
    }
    source {
      ...EventTarget
    }
  }
  ... on ReferencedEvent {
    createdAt
    actor {
      login
    }
    mention: commit {
      abbreviatedOid
      url
    }
  }
  ... on MergedEvent {
    createdAt
    actor {
      login
    }
  }
  ... on ReadyForReviewEvent {
    createdAt
    actor {
      login
    }
  }
  ... on HeadRefForcePushedEvent {
    createdAt
    actor {
      login
    }
  }
  ... on PullRequestCommit {
    commit {
      abbreviatedOid
      committedDate
      author {
        name
        user {
          login
        }
      }
    }
  }
}
    ` as unknown as DocumentNode<EventRowFragment, unknown>;
export const StatusChangeRowFragmentDoc = gql`
    fragment StatusChangeRow on ProjectV2ItemStatusChangedEvent {
  __typename
  id
  createdAt
  actor {
    login
  }
  previousStatus
  status
  project {
    title
  }
}
    ` as unknown as DocumentNode<StatusChangeRowFragment, unknown>;