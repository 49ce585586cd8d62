export type MyWorkBucket = 'assigned' | 'authored_pr' | 'review_requested';

/** What an edit made here means for a list, before GitHub's search knows of it. */
export interface Correction {
  contentId: string;
  belongs: boolean;
  madeAt: number;
}

export interface MyWorkList {
  /** Most recently updated first. */
  contentIds: string[];
  /** How many more there are than the 1,000 that GitHub's search lists. */
  beyondLimit: number;
  corrections: Correction[];
}
