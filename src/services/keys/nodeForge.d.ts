// Importing these files instead of the package keeps TLS, X.509 and the rest out of the bundle.

declare module 'node-forge/lib/asn1' {
  import { asn1 } from 'node-forge';

  export default asn1;
}

declare module 'node-forge/lib/ed25519' {
  import type { pki } from 'node-forge';

  const ed25519: typeof pki.ed25519;
  export default ed25519;
}

declare module 'node-forge/lib/pbe' {
  import type { asn1, cipher } from 'node-forge';

  const pbe: {
    /** Derives the key. `password` is a binary string. Throws for an unsupported scheme. */
    getCipher(oid: string, parameters: asn1.Asn1, password: string): cipher.BlockCipher;
  };
  export default pbe;
}

declare module 'node-forge/lib/sha256' {
  import type { md } from 'node-forge';

  const sha256: typeof md.sha256;
  export default sha256;
}

declare module 'node-forge/lib/util' {
  import { util } from 'node-forge';

  export default util;
}
