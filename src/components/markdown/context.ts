import {createContext, type ReactNode} from 'react';
import type {RenderedImage} from '../../domain/markdown/images';
import type {Task} from '../../domain/markdown/nodes';

export interface MarkdownContextValue {
  /** The page on GitHub that shows this body. */
  url?: string;
  /** Asks for the body again, since signed image addresses last five minutes. */
  onImageExpired?(): void;
  /** Without it, the boxes are disabled. A box waits until this settles. */
  onToggleTask?(task: Task): Promise<unknown>;
}

export const MarkdownContext = createContext<MarkdownContextValue>({});

/** The tasks whose tick is being saved. */
export const SavingTasksContext = createContext<Task[]>([]);

/** Undefined until they are read. */
export const RenderedImagesContext = createContext<RenderedImage[] | undefined>(
  [],
);

/** True while what shows is about to be replaced: by more of the body, or by a newer one. */
export const IsReadingContext = createContext(false);

/** Draws a `suggestion` fence, where the lines that it replaces are known. */
export const SuggestionContext = createContext<
  ((code: string) => ReactNode) | undefined
>(undefined);
