import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Gap, Planning} from '../../stores/planning/usePlanning';
import type {LiveResource} from '../../stores/resource';
import {useIsWide} from '../../theme';
import {FormScrollView, Held, Notice, useStaggeredRender} from '../common';
import {usePullToRefresh, WIDE_PAGE} from '../layout';

const GAP_TEXTS: Record<Exclude<Gap, 'opening'>, string> = {
  loading: 'Items are still loading.',
  items: 'Some items haven’t been loaded.',
  archive: 'Archived items haven’t all been loaded.',
  archiveUnsupported: 'This GitHub server can’t list archived items.',
};

/** Not while opening: a notice that comes and goes would move what is about to be tapped. */
export function PartialNotice({gap}: {gap?: Gap}) {
  return gap && gap !== 'opening' ? (
    <Notice
      tone="caution"
      title="These figures are partial"
      detail={GAP_TEXTS[gap]}
    />
  ) : null;
}

/** For the top bar, while figures are partial too briefly for a notice. */
export const partialText = (planning?: Planning) =>
  planning?.gap === 'opening' ? 'Partial figures' : undefined;

interface PlanningBodyProps {
  resource: LiveResource<Planning>;
  main: ReactNode;
  below: ReactNode;
  /** Beside `main` in a wide window, else last. */
  aside: ReactNode;
}

/** Each part counts its own figures, so each is drawn in a task of its own. */
export function PlanningBody({
  resource,
  main,
  below,
  aside,
}: PlanningBodyProps) {
  const isWide = useIsWide();
  const turn = useStaggeredRender(resource.data?.total, 3);
  const column = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <FormScrollView
      refreshControl={usePullToRefresh(resource)}
      contentClassName={`${WIDE_PAGE} gap-3 px-4 pb-6 pt-3`}>
      <PartialNotice gap={resource.data?.gap} />
      <View className={isWide ? 'flex-row gap-4' : 'gap-3'}>
        <View className={column}>
          <Held isDue={turn > 0}>{main}</Held>
          <Held isDue={turn > 1}>{below}</Held>
        </View>
        <View className={column}>
          <Held isDue={turn > 2}>{aside}</Held>
        </View>
      </View>
    </FormScrollView>
  );
}
