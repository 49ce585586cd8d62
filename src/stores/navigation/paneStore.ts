import type {ItemParams} from '../../domain/routes';
import {defineStore} from '../scope';

interface PaneContents {
  /** The item opened from the view, then those opened from it in turn. */
  history: {id: number; params: ItemParams}[];
  /** The key of the route that the pane stands beside. */
  hostKey?: string;
  isExpanded: boolean;
  /** The row that previous or next last led to, which may be out of sight. */
  steppedKey?: string;
}

interface Pane extends PaneContents {
  open(params: ItemParams, hostKey: string | undefined): void;
  push(params: ItemParams): void;
  stepTo(params: ItemParams): void;
  goBack(): void;
  close(): void;
  toggleExpanded(): void;
}

const CLOSED: PaneContents = {
  history: [],
  hostKey: undefined,
  isExpanded: false,
  steppedKey: undefined,
};

/** The item that a wide window shows beside a tab's screen. */
export const usePane = defineStore<Pane>(() => (set, get) => {
  let lastId = 0;
  const entryOf = (params: ItemParams) => ({id: (lastId += 1), params});
  const close = () => set(CLOSED);

  return {
    ...CLOSED,
    close,
    open: (params, hostKey) =>
      set({history: [entryOf(params)], hostKey, steppedKey: undefined}),
    push: params => set({history: [...get().history, entryOf(params)]}),
    stepTo: params =>
      set(({history}) => ({
        history: history.map(entry =>
          entry === history.at(-1) ? {...entry, params} : entry,
        ),
        steppedKey: params.row?.key,
      })),
    goBack() {
      const history = get().history.slice(0, -1);
      set(history.length > 0 ? {history} : CLOSED);
    },
    toggleExpanded: () => set({isExpanded: !get().isExpanded}),
  };
});

const openKeyIn = ({history}: Pane) => history[0]?.params.row?.key;

/** The key of the row whose item is in the pane. */
export const useOpenRowKey = () => usePane(openKeyIn);

export const useIsRowOpen = (key: string): boolean =>
  usePane(pane => openKeyIn(pane) === key);
