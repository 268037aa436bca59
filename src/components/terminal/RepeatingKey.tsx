import { useEffect, useEffectEvent, useState } from 'react';

import type { IconName } from '../common/Icon';
import { TerminalKey } from './TerminalKey';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

interface RepeatingKeyProps {
  icon: IconName;
  accessibilityLabel: string;
  disabled: boolean;
  onKey(): void;
}

/** A key that calls `onKey` once for a tap, and repeatedly while it is held. */
export function RepeatingKey({ icon, onKey, ...props }: RepeatingKeyProps) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatKey = useEffectEvent(onKey);
  const isRepeating = isHeld && !props.disabled;

  useEffect(() => {
    if (!isRepeating) return;
    const timer = setInterval(() => repeatKey(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  return (
    <TerminalKey
      {...props}
      legend={{ icon }}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onKey()}
      onLongPress={() => {
        onKey();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
