import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Preset} from '../../../domain/content/newProperties';
import {disabledText} from '../../../domain/disabledReason';
import type {Destination} from '../../../domain/routes';
import {useProjectDisabledReasonOf} from '../../../stores/edit/disabledReasons';
import type {ItemView} from '../../../stores/projectView/itemView';
import {usePresetOf} from '../../../stores/projectView/usePresetOf';
import {useIsWide} from '../../../theme';
import {ActionSheet} from '../../common';
import {FloatingButton, useRouter} from '../../layout';
import {ProjectPicker} from '../../project';
import {useItemControls} from '../itemsContext';

const ADDITIONS = [
  {
    label: 'New issue',
    icon: 'circle-dot',
    destination: (projectId: string, preset?: Preset): Destination => [
      'Editor',
      {mode: 'issue', projectId, preset},
    ],
  },
  {
    label: 'New draft',
    icon: 'circle-dashed',
    destination: (projectId: string, preset?: Preset): Destination => [
      'Editor',
      {mode: 'draft', projectId, preset},
    ],
  },
  {
    label: 'Add existing',
    icon: 'search',
    destination: (projectId: string): Destination => [
      'AddExisting',
      {projectId},
    ],
  },
] as const;

type Addition = (typeof ADDITIONS)[number];

export function AddButton({view}: {view: ItemView}) {
  const {projects} = view;
  const presetOf = usePresetOf(view);
  const {openScreen} = useRouter();
  const {disabledReason} = useItemControls();
  const disabledReasonOf = useProjectDisabledReasonOf();
  const [step, setStep] = useState<'menu' | Addition>();
  const isWide = useIsWide();
  const only = projects.length === 1 ? projects[0] : undefined;
  const close = () => setStep(undefined);

  function open({destination}: Addition, projectId: string) {
    const project = projects.find(({id}) => id === projectId);
    openScreen(...destination(projectId, project && presetOf(project)));
  }

  return (
    <>
      <View
        className={isWide ? 'absolute inset-3' : 'absolute inset-0'}
        style={styles.stage}>
        <FloatingButton
          label="Add"
          disabled={Boolean(disabledReason)}
          hint={disabledText(disabledReason)}
          onPress={() => setStep('menu')}
        />
      </View>
      {step === 'menu' && (
        <ActionSheet
          title={`Add to ${only?.title ?? 'a project'}`}
          actions={ADDITIONS.map(addition => ({
            label: addition.label,
            icon: addition.icon,
            onPress: () => (only ? open(addition, only.id) : setStep(addition)),
          }))}
          onClose={close}
        />
      )}
      {typeof step === 'object' && (
        <ProjectPicker
          title="Choose a project"
          projects={projects}
          disabledReasonOf={disabledReasonOf}
          onPick={({id}) => open(step, id)}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({stage: {pointerEvents: 'box-none'}});
