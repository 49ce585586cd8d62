import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Project} from '../../domain/project';
import {openScreen} from '../../navigation/routes';
import {useProjectBarrierOf} from '../../stores/edits/barriers';
import {useIsWide} from '../../theme';
import {ActionSheet} from '../common';
import {ProjectPicker} from '../directory';
import {FloatingButton} from '../layout';
import {useItemControls} from './itemsContext';

const ADDITIONS = [
  {
    label: 'New issue',
    icon: 'circle-dot',
    open: (projectId: string) =>
      openScreen('Editor', {mode: 'issue', projectId}),
  },
  {
    label: 'New draft',
    icon: 'circle-dashed',
    open: (projectId: string) =>
      openScreen('Editor', {mode: 'draft', projectId}),
  },
  {
    label: 'Add existing',
    icon: 'search',
    open: (projectId: string) => openScreen('AddExisting', {projectId}),
  },
] as const;

type Addition = (typeof ADDITIONS)[number];

export function AddButton({projects}: {projects: readonly Project[]}) {
  const {barrier} = useItemControls();
  const barrierOf = useProjectBarrierOf();
  const [step, setStep] = useState<'menu' | Addition>();
  const isWide = useIsWide();
  const only = projects.length === 1 ? projects[0] : undefined;
  const close = () => setStep(undefined);

  return (
    <>
      <View
        className={isWide ? 'absolute inset-3' : 'absolute inset-0'}
        style={styles.stage}>
        <FloatingButton
          label="Add"
          disabled={Boolean(barrier)}
          hint={barrier}
          onPress={() => setStep('menu')}
        />
      </View>
      {step === 'menu' && (
        <ActionSheet
          title={`Add to ${only?.title ?? 'a project'}`}
          actions={ADDITIONS.map(addition => ({
            label: addition.label,
            icon: addition.icon,
            onPress: () => (only ? addition.open(only.id) : setStep(addition)),
          }))}
          onClose={close}
        />
      )}
      {typeof step === 'object' && (
        <ProjectPicker
          title="Choose a project"
          projects={projects}
          barrierOf={barrierOf}
          onPick={({id}) => step.open(id)}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({stage: {pointerEvents: 'box-none'}});
