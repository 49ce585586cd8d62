mutation Merge($input: MergePullRequestInput!) {
  mergePullRequest(input: $input) {
    clientMutationId
  }
}

mutation EnableAutoMerge($input: EnablePullRequestAutoMergeInput!) {
  enablePullRequestAutoMerge(input: $input) {
    clientMutationId
  }
}

mutation DisableAutoMerge($input: DisablePullRequestAutoMergeInput!) {
  disablePullRequestAutoMerge(input: $input) {
    clientMutationId
  }
}

mutation Enqueue($input: EnqueuePullRequestInput!) {
  enqueuePullRequest(input: $input) {
    clientMutationId
  }
}

mutation Dequeue($input: DequeuePullRequestInput!) {
  dequeuePullRequest(input: $input) {
    clientMutationId
  }
}

mutation MarkReady($input: MarkPullRequestReadyForReviewInput!) {
  markPullRequestReadyForReview(input: $input) {
    clientMutationId
  }
}

mutation ConvertToDraft($input: ConvertPullRequestToDraftInput!) {
  convertPullRequestToDraft(input: $input) {
    clientMutationId
  }
}
