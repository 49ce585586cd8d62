/**
 * What the stand-in stores. A property named like a field of GitHub's schema
 * is served as that field. Times are epoch milliseconds.
 */
export interface Entity<Type extends string> {
  __typename: Type;
  id: string;
  databaseId: number;
  createdAt: number;
  updatedAt: number;
}

export type Color =
  'GRAY' | 'BLUE' | 'GREEN' | 'YELLOW' | 'ORANGE' | 'RED' | 'PINK' | 'PURPLE';
