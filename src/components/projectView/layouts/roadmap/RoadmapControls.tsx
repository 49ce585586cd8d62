import {useState} from 'react';
import {ZOOMS} from '../../../../domain/projectView/viewConfig';
import {capitalized} from '../../../../domain/text';
import type {ItemView} from '../../../../stores/projectView/itemView';
import {
  useRoadmapSettings,
  useTodayRequests,
} from '../../../../stores/roadmap/roadmapSettings';
import {IconButton, Picker} from '../../../common';

const ZOOM_OPTIONS = ZOOMS.map(id => ({id, label: capitalized(id)}));

export function RoadmapControls({
  view,
  showsLabels,
}: {
  view: ItemView;
  showsLabels: boolean;
}) {
  const {zoom, chooseZoom} = useRoadmapSettings(view.scope);
  const showToday = useTodayRequests(state => state.showToday);
  const [isZooming, setIsZooming] = useState(false);
  return (
    <>
      <IconButton
        icon="locate-fixed"
        label="Today"
        showLabel={showsLabels}
        onPress={() => showToday(view.scope)}
      />
      <IconButton
        icon="zoom-in"
        label={capitalized(zoom)}
        hint="Changes the zoom"
        showLabel={showsLabels}
        onPress={() => setIsZooming(true)}
      />
      {isZooming && (
        <Picker
          title="Zoom"
          options={ZOOM_OPTIONS}
          selected={[zoom]}
          onPick={([id]) => chooseZoom(ZOOMS.find(it => it === id) ?? zoom)}
          onClose={() => setIsZooming(false)}
        />
      )}
    </>
  );
}
