export interface KeyPair {
  /** OpenSSH one-line form, ending with the comment if there is one. */
  publicKey: string;
  /** `SHA256:` followed by unpadded base64, as `ssh-keygen -l` prints it. */
  fingerprint: string;
  /** Unencrypted, in OpenSSH format. */
  privateKey: string;
  comment: string;
}
