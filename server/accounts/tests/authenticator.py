"""A software WebAuthn authenticator that holds one ES256 credential."""

import hashlib
import json
import secrets

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class Authenticator:
    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.origin = "https://cards.example.test"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0

    def create_credential(self, options):
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self.build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
            + bytes(16)
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_assertion(self, options):
        self.sign_count += 1
        client_data = self.build_client_data("webauthn.get", options)
        authenticator_data = self.build_authenticator_data(options["rpId"], self.flags)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def build_client_data(self, ceremony_type, options):
        fields = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def build_authenticator_data(self, relying_party_id, flags):
        id_hash = hashlib.sha256(relying_party_id.encode()).digest()
        return id_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def build_credential(self, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        return {
            "id": encoded_id,
            "rawId": encoded_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
