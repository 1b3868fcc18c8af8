import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

const AcceptPressContext = createContext<() => boolean>(() => true);
const IsBlockingContext = createContext(false);

/** The callback returns false for the second press of a double tap. */
export function useAcceptPress(): () => boolean {
  return useContext(AcceptPressContext);
}

/** Covers its parent after an accepted press. A Modal is a separate window and needs its own. */
export function TouchBlocker() {
  const isBlocking = useContext(IsBlockingContext);
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/**
 * Discards the second tap of a double tap, which would otherwise repeat the action or press the
 * control that the next screen has in the same position.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(false);
  // The second tap can arrive before the render that mounts TouchBlocker.
  const isBlockingRef = useRef(false);

  const acceptPress = useCallback(() => {
    if (isBlockingRef.current) return false;
    isBlockingRef.current = true;
    setIsBlocking(true);
    return true;
  }, []);

  useLayoutEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      isBlockingRef.current = false;
    };
  }, [isBlocking]);

  return (
    <AcceptPressContext value={acceptPress}>
      <IsBlockingContext value={isBlocking}>
        {children}
        <TouchBlocker />
      </IsBlockingContext>
    </AcceptPressContext>
  );
}
