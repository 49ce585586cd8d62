import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {disabledText} from '../../../domain/disabledReason';
import type {Project} from '../../../domain/project';
import type {Destination} from '../../../domain/routes';
import {useProjectDisabledReasonOf} from '../../../stores/edit/disabledReasons';
import {useIsWide} from '../../../theme';
import {ActionSheet} from '../../common';
import {FloatingButton, useRouter} from '../../layout';
import {ProjectPicker} from '../../project';
import {useItemControls} from '../itemsContext';

const ADDITIONS = [
  {
    label: 'New issue',
    icon: 'circle-dot',
    destination: (projectId: string): Destination => [
      'Editor',
      {mode: 'issue', projectId},
    ],
  },
  {
    label: 'New draft',
    icon: 'circle-dashed',
    destination: (projectId: string): Destination => [
      'Editor',
      {mode: 'draft', projectId},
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

export function AddButton({projects}: {projects: readonly Project[]}) {
  const {openScreen} = useRouter();
  const {disabledReason} = useItemControls();
  const disabledReasonOf = useProjectDisabledReasonOf();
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
            onPress: () =>
              only
                ? openScreen(...addition.destination(only.id))
                : setStep(addition),
          }))}
          onClose={close}
        />
      )}
      {typeof step === 'object' && (
        <ProjectPicker
          title="Choose a project"
          projects={projects}
          disabledReasonOf={disabledReasonOf}
          onPick={({id}) => openScreen(...step.destination(id))}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({stage: {pointerEvents: 'box-none'}});
