"""Signature verification of the JWS that the App Store signs."""

from datetime import datetime
from typing import TypeVar

from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from jose import JOSEError, jws
from pydantic import AwareDatetime, Base64Bytes, BaseModel, ConfigDict

from curbsight.schemas import CamelModel
from curbsight.subscriptions.errors import InvalidReceiptError

SIGNATURE_ALGORITHM = "ES256"

# Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_AUTHORITY_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# Deeply nested JSON raises RecursionError, and a signedDate in year 1 or 9999 OverflowError.
MALFORMED_TOKEN_ERRORS = (JOSEError, ValueError, RecursionError, OverflowError, x509.InvalidVersion)


class SignedPayload(CamelModel):
    model_config = ConfigDict(val_temporal_unit="milliseconds")

    signed_date: AwareDatetime


class _Header(BaseModel):
    # DER certificates: leaf, intermediate, root.
    x5c: tuple[Base64Bytes, Base64Bytes, Base64Bytes]


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def verify_signed_payload(
    token: str, payload_type: type[PayloadT], root_certificate: x509.Certificate
) -> PayloadT:
    """Return the payload of `token` if its signature chains to `root_certificate`."""
    try:
        header = _Header.model_validate(jws.get_unverified_header(token))
        payload = payload_type.model_validate_json(jws.get_unverified_claims(token))
        leaf = _verify_certificate_chain(header, root_certificate, payload.signed_date)
        public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        jws.verify(token, public_key, algorithms=[SIGNATURE_ALGORITHM])
    except (VerificationError, x509.ExtensionNotFound) as error:
        raise InvalidReceiptError("The JWS has an untrusted x5c certificate chain.") from error
    except MALFORMED_TOKEN_ERRORS as error:
        raise InvalidReceiptError("The JWS is malformed or its signature is invalid.") from error
    return payload


def _verify_certificate_chain(
    header: _Header, root_certificate: x509.Certificate, signed_at: datetime
) -> x509.Certificate:
    """Return the leaf certificate of `header`. The root in `header` is ignored."""
    leaf, intermediate = map(x509.load_der_x509_certificate, header.x5c[:2])
    verifier = (
        PolicyBuilder()
        .store(Store([root_certificate]))
        .time(signed_at)
        # The leaf is not a TLS certificate: it has no subject alternative name.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    issuer = verifier.verify(leaf, [intermediate]).chain[1]
    # Each lookup raises ExtensionNotFound if the extension is absent.
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    issuer.extensions.get_extension_for_oid(INTERMEDIATE_AUTHORITY_OID)
    return leaf
