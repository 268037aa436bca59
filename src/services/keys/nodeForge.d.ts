// Importing these files instead of the package keeps TLS, X.509 and the rest out of the bundle.

declare module 'node-forge/lib/sha256' {
  import type { md } from 'node-forge';

  const sha256: typeof md.sha256;
  export default sha256;
}
