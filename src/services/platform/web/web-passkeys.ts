import type { Passkeys, CredentialJson } from "@/src/types/services.types";

async function runCeremony(ceremony: Promise<Credential | null>): Promise<CredentialJson | null> {
  try {
    const credential = await ceremony;
    return credential instanceof PublicKeyCredential ? credential.toJSON() : null;
  } catch (error) {
    // WebAuthn reports a dismissed prompt and a missing credential alike, for privacy.
    if (error instanceof DOMException && error.name === "NotAllowedError") return null;
    throw error;
  }
}

export const webPasskeys: Passkeys = {
  isAvailable: () => typeof window.PublicKeyCredential?.parseRequestOptionsFromJSON === "function",
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return runCeremony(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return runCeremony(navigator.credentials.get({ publicKey }));
  },
};
