import {useState} from 'react';
import {ZOOMS} from '../../../../domain/roadmap/timeline';
import {capitalized} from '../../../../domain/text';
import type {ItemView} from '../../../../stores/projectView/itemView';
import {
  useRoadmapSettings,
  useTodayRequests,
} from '../../../../stores/roadmap/roadmapSettings';
import {IconButton, Picker} from '../../../common';
import {DateFieldsSheet} from './DateFieldsSheet';

const ZOOM_OPTIONS = ZOOMS.map(id => ({id, label: capitalized(id)}));

export function RoadmapControls({view}: {view: ItemView}) {
  const {zoom, chooseZoom} = useRoadmapSettings(view.scope);
  const showToday = useTodayRequests(state => state.showToday);
  const [sheet, setSheet] = useState<'zoom' | 'fields'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <IconButton
        icon="calendar-cog"
        label="Date fields"
        onPress={() => setSheet('fields')}
      />
      <IconButton
        icon="locate-fixed"
        label="Today"
        showLabel
        onPress={() => showToday(view.scope)}
      />
      <IconButton
        icon="zoom-in"
        label={capitalized(zoom)}
        hint="Changes the zoom"
        showLabel
        onPress={() => setSheet('zoom')}
      />
      {sheet === 'zoom' && (
        <Picker
          title="Zoom"
          options={ZOOM_OPTIONS}
          selected={[zoom]}
          onPick={([id]) => chooseZoom(ZOOMS.find(it => it === id) ?? zoom)}
          onClose={close}
        />
      )}
      {sheet === 'fields' && <DateFieldsSheet view={view} onClose={close} />}
    </>
  );
}
