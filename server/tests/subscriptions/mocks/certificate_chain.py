"""A generated certificate chain with the curves and extensions of the App Store's own."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jose import jws

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
DER_NULL = b"\x05\x00"
VALID_FROM = datetime(2020, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2040, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Signer:
    private_key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


@dataclass(frozen=True)
class CertificateChain:
    leaf: Signer
    intermediate: Signer
    root: Signer

    def encode_certificates(self):
        return [
            b64encode(signer.certificate.public_bytes(Encoding.DER)).decode()
            for signer in (self.leaf, self.intermediate, self.root)
        ]

    def sign_payload(self, payload):
        headers = {"x5c": self.encode_certificates()}
        return jws.sign(payload, self.leaf.private_key, headers, "ES256")


def create_certificate_chain(leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
    root = create_signer("Root", is_authority=True)
    intermediate = create_signer("Intermediate", root, intermediate_oid, is_authority=True)
    return CertificateChain(create_signer("Leaf", intermediate, leaf_oid), intermediate, root)


def create_signer(common_name, issuer=None, oid=None, is_authority=False):
    private_key = ec.generate_private_key(ec.SECP384R1() if is_authority else ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(VALID_FROM)
        .not_valid_after(VALID_UNTIL)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
        builder = builder.add_extension(extension, critical=False)
    signing_key = issuer.private_key if issuer else private_key
    return Signer(private_key, builder.sign(signing_key, hashes.SHA384()))


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
