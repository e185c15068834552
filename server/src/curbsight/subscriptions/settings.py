"""The settings of each store. A store without settings refuses every receipt."""

from pydantic import BaseModel, FilePath


class AppStoreSettings(BaseModel):
    bundle_id: str
    monthly_product_id: str
    yearly_product_id: str
    root_certificate_path: FilePath
    issuer_id: str
    key_id: str
    private_key_path: FilePath
    allow_test_purchases: bool = False


class GooglePlaySettings(BaseModel):
    package_name: str
    product_id: str
    service_account_key_path: FilePath
    allow_test_purchases: bool = False
