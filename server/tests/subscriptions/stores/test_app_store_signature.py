from base64 import b64encode
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from jose import jws

from curbsight.subscriptions.errors import InvalidReceiptError
from curbsight.subscriptions.stores.app_store_signature import SignedPayload, verify_signed_payload
from tests.subscriptions.mocks.app_store import convert_to_milliseconds
from tests.subscriptions.mocks.certificate_chain import (
    INTERMEDIATE_OID,
    LEAF_OID,
    VALID_FROM,
    VALID_UNTIL,
    create_certificate_chain,
    create_signer,
)

SIGNED_DATE = datetime(2027, 1, 12, 20, 0, 0, 123_000, tzinfo=UTC)
PAYLOAD = {"signedDate": convert_to_milliseconds(SIGNED_DATE)}


@pytest.fixture
def chain():
    return create_certificate_chain()


def verify_token(token, chain):
    return verify_signed_payload(token, SignedPayload, chain.root.certificate)


def test_returns_the_payload_of_a_trusted_chain(chain):
    assert verify_token(chain.sign_payload(PAYLOAD), chain).signed_date == SIGNED_DATE


def test_rejects_a_chain_with_another_root(chain):
    token = create_certificate_chain().sign_payload(PAYLOAD)

    with pytest.raises(InvalidReceiptError, match="untrusted"):
        verify_token(token, chain)


def test_rejects_an_unrelated_chain_that_lists_the_trusted_root(chain):
    token = replace(create_certificate_chain(), root=chain.root).sign_payload(PAYLOAD)

    with pytest.raises(InvalidReceiptError, match="untrusted"):
        verify_token(token, chain)


@pytest.mark.parametrize("missing_oid", ["leaf_oid", "intermediate_oid"])
def test_rejects_a_chain_without_an_app_store_extension(missing_oid):
    chain = create_certificate_chain(**{missing_oid: None})

    with pytest.raises(InvalidReceiptError, match="untrusted"):
        verify_token(chain.sign_payload(PAYLOAD), chain)


def test_rejects_an_intermediate_that_is_not_a_certificate_authority(chain):
    intermediate = create_signer("Intermediate", chain.root, INTERMEDIATE_OID, is_authority=False)
    leaf = create_signer("Leaf", intermediate, LEAF_OID)
    token = replace(chain, leaf=leaf, intermediate=intermediate).sign_payload(PAYLOAD)

    with pytest.raises(InvalidReceiptError, match="untrusted"):
        verify_token(token, chain)


def test_rejects_a_leaf_that_the_intermediate_did_not_issue(chain):
    leaf = create_signer("Leaf", chain.root, LEAF_OID)

    with pytest.raises(InvalidReceiptError, match="untrusted"):
        verify_token(replace(chain, leaf=leaf).sign_payload(PAYLOAD), chain)


@pytest.mark.parametrize(
    "signed_date", [VALID_FROM - timedelta(seconds=1), VALID_UNTIL + timedelta(seconds=1)]
)
def test_rejects_a_signed_date_outside_the_validity_period(chain, signed_date):
    token = chain.sign_payload({"signedDate": convert_to_milliseconds(signed_date)})

    with pytest.raises(InvalidReceiptError, match="untrusted"):
        verify_token(token, chain)


def test_rejects_a_modified_payload(chain):
    header, _, signature = chain.sign_payload(PAYLOAD).split(".")
    _, modified_payload, _ = chain.sign_payload(PAYLOAD | {"productId": "other"}).split(".")

    with pytest.raises(InvalidReceiptError, match="signature"):
        verify_token(f"{header}.{modified_payload}.{signature}", chain)


def test_rejects_an_algorithm_other_than_es256(chain):
    token = jws.sign(PAYLOAD, "shared-secret", {"x5c": chain.encode_certificates()}, "HS256")

    with pytest.raises(InvalidReceiptError, match="signature"):
        verify_token(token, chain)


@pytest.mark.parametrize(
    "headers", [{}, {"x5c": []}, {"x5c": [1, 2, 3]}, {"x5c": [b64encode(b"not DER").decode()] * 3}]
)
def test_rejects_a_header_without_three_certificates(chain, headers):
    token = jws.sign(PAYLOAD, chain.leaf.private_key, headers, "ES256")

    with pytest.raises(InvalidReceiptError, match="malformed"):
        verify_token(token, chain)


@pytest.mark.parametrize("token", ["", "receipt", "a.b.c", "..", "reçu.é.è"])
def test_rejects_text_that_is_not_a_jws(chain, token):
    with pytest.raises(InvalidReceiptError, match="malformed"):
        verify_token(token, chain)


def test_rejects_a_header_that_exceeds_the_json_nesting_limit(chain):
    header = b64encode(b"[" * 30_000).decode()

    with pytest.raises(InvalidReceiptError, match="malformed"):
        verify_token(f"{header}..", chain)


def test_rejects_a_signed_date_that_overflows_in_utc(chain):
    token = chain.sign_payload({"signedDate": "9999-12-31T23:59:59-14:00"})

    with pytest.raises(InvalidReceiptError, match="malformed"):
        verify_token(token, chain)
