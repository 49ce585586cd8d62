import {useIsWide} from '../../../../theme';
import type {LayoutProps} from '../types';
import {Board} from './Board';

export function BoardLayout(props: LayoutProps) {
  return <Board {...props} isPaged={!useIsWide()} />;
}
