import type {Content} from '../../domain/content';
import type {Failure} from '../../domain/failure';
import type {Project, ProjectItem} from '../../domain/project';

/** Raise it when a cached shape changes: a cache of another format is started afresh. */
export const CACHE_FORMAT = 2;

/** The records that a resource's data names. An item brings its content and project. */
export interface RecordRefs {
  contentIds?: readonly string[];
  itemIds?: readonly string[];
  /** Projects without their items. */
  projectIds?: readonly string[];
  /** A project with all of its items. */
  wholeProjectId?: string;
  /** Other resources, which stay in the cache but aren't brought into memory. */
  resourceIds?: readonly string[];
}

export interface SavedResource {
  id: string;
  data: unknown;
  holds?: RecordRefs;
  fetchedAt?: number;
  /** GitHub's stamp on the data. */
  updatedAt?: string;
  isPartial?: boolean;
  isPinned?: boolean;
  notice?: Pick<Failure, 'kind' | 'message' | 'facts'>;
}

export interface Cached {
  project: Project;
  item: ProjectItem;
  content: Content;
  /** A project's item ids, by position. */
  order: {id: string; itemIds: string[]};
  resource: SavedResource;
}

export type Kind = keyof Cached;

export interface Change {
  kind: Kind;
  id: string;
  /** Missing for a removal. */
  value?: Cached[Kind];
}

export interface Stamp {
  id: string;
  updatedAt?: string;
}
