import type {ItemView} from '../../../stores/projectView/itemView';

/** What the Filter sheet needs to know of the items that it narrows down. */
export type FilterSource = Pick<
  ItemView,
  'scope' | 'projects' | 'entries' | 'context' | 'githubView'
>;
