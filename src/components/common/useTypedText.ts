import {useEffect, useState} from 'react';

/**
 * Holds what was just typed until its owner answers. Through a portal that takes an
 * extra commit, in which React Native would write the old text back to the native field.
 */
export function useTypedText(value: string | undefined) {
  const [typed, setTyped] = useState<{text: string; over?: string}>();
  if (typed && (value !== typed.over || value === undefined)) {
    setTyped(undefined);
  }

  // An owner that keeps its value has refused the change.
  useEffect(() => {
    if (typed) {
      const timer = setTimeout(() => setTyped(undefined));
      return () => clearTimeout(timer);
    }
  }, [typed]);

  const showTyped = (text: string) => setTyped({text, over: value});
  return [typed?.text ?? value, showTyped] as const;
}
