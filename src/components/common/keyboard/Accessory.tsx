import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {createStore, useStore} from 'zustand';

interface Slot {
  /** The field that was used last. It outlasts a blur, which a click on the accessory causes. */
  fieldId?: string;
  content?: ReactNode;
}

const createSlot = () => createStore<Slot>(() => ({}));
const SlotContext = createContext(createSlot());

/** Draws its children, and under them the accessory of the field in use. */
export function AccessoryHost({children}: PropsWithChildren) {
  const [slot] = useState(createSlot);
  const accessory = useStore(slot, ({content}) => content);
  return (
    <SlotContext value={slot}>
      {children}
      {accessory}
    </SlotContext>
  );
}

/** Pins `content` above the keyboard, from a call of the result until another field is used. */
export function useAccessory(content: ReactNode): () => void {
  const id = useId();
  const slot = useContext(SlotContext);
  const isInUse = useStore(slot, ({fieldId}) => fieldId === id);

  useLayoutEffect(() => {
    if (isInUse && content) {
      slot.setState({content});
      return () => slot.setState({content: undefined});
    }
  }, [content, isInUse, slot]);

  return () => slot.setState({fieldId: id});
}
