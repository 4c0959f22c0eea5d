import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

const FOCUS_DELAY_MS = 100;

/** Replaces `autoFocus` in a Sheet: Android opens no keyboard until the dialog has window focus. */
export function useFocusOnShow() {
  const inputRef = useRef<TextInput>(null);
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown]);
  return { inputRef, handleShow: () => setIsShown(true) };
}
