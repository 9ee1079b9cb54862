import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm


class FakeApple:
    """Signs identity tokens with a key pair of its own and serves the public key."""

    def __init__(self):
        self._private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def get_signing_key_from_jwt(self, token):
        return jwt.PyJWK(RSAAlgorithm.to_jwk(self._private_key.public_key(), as_dict=True))

    def sign_claims(self, claims):
        return jwt.encode(claims, jwt.Key.load(self._private_key, "RS256"))
