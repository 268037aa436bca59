import { useEffect, useState } from 'react';

import type { KeyParseErrorCode } from '../../services/keys/KeyParseError';
import { parsePrivateKey } from '../../services/keys/parsePrivateKey';
import { getKeyErrorCode } from './keyErrorMessages';

interface KeyInspection {
  errorCode?: KeyParseErrorCode;
  fingerprint?: string;
  comment?: string;
}

async function inspectKey(keyText: string): Promise<KeyInspection> {
  if (keyText.trim() === '') return {};
  try {
    const { fingerprint, comment } = await parsePrivateKey(keyText);
    return { fingerprint, comment };
  } catch (error) {
    return { errorCode: getKeyErrorCode(error) };
  }
}

/** Reports what `keyText` holds without decrypting it, which is quick enough for every edit. */
export function useKeyInspection(keyText: string): KeyInspection {
  const [inspection, setInspection] = useState<KeyInspection>({});
  useEffect(() => {
    if (keyText === '') return;
    let isCurrent = true;
    void inspectKey(keyText).then((result) => isCurrent && setInspection(result));
    return () => {
      isCurrent = false;
    };
  }, [keyText]);
  return keyText === '' ? {} : inspection;
}
