export type MyWorkBucket = 'assigned' | 'authored_pr' | 'review_requested';

export interface MyWorkList {
  /** Most recently updated first. */
  contentIds: string[];
  /** How many more there are than the 1,000 that GitHub's search lists. */
  beyondLimit: number;
}
