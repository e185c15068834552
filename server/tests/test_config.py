import secrets

import pytest
from pydantic import ValidationError

from curbsight.config import Settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("CURBSIGHT_DATABASE_URL", "mysql+pymysql://app:hunter2@127.0.0.1/curbsight")
    monkeypatch.setenv("CURBSIGHT_REDIS_URL", "redis://127.0.0.1")
    monkeypatch.setenv("CURBSIGHT_PHOTO_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("CURBSIGHT_SECRET_KEY", secrets.token_hex(32))


def test_nested_setting_is_read_from_the_environment(monkeypatch):
    monkeypatch.setenv("CURBSIGHT_SMTP__PORT", "465")

    assert Settings().smtp.port == 465


def test_missing_secret_is_refused(monkeypatch):
    monkeypatch.delenv("CURBSIGHT_SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


@pytest.mark.parametrize("secret", ["", "0123456789abcdef", "changeme" * 8])
def test_weak_secret_is_refused(monkeypatch, secret):
    monkeypatch.setenv("CURBSIGHT_SECRET_KEY", secret)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_malformed_rate_limit_is_refused(monkeypatch):
    monkeypatch.setenv("CURBSIGHT_UPLOAD_LIMIT_PER_USER", "many")

    with pytest.raises(ValidationError, match="upload_limit_per_user"):
        Settings()


def test_settings_error_does_not_quote_the_values(monkeypatch):
    monkeypatch.delenv("CURBSIGHT_SECRET_KEY")

    with pytest.raises(ValidationError) as error_info:
        Settings()

    assert "input_value" not in str(error_info.value)
