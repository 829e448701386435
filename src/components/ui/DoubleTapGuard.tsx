import { type ReactElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Ignores touches just after it mounts. Without it, the second tap of a double tap would press
 * whichever control has replaced the one that took the first tap.
 */
export function DoubleTapGuard(viewProps: ViewProps): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View pointerEvents={isBlocking ? 'none' : 'auto'} {...viewProps} />;
}
