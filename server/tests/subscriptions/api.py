"""Requests that the subscription tests share."""

from curbsight.subscriptions.schemas import SubscriptionSummary


def redeem_receipt(account, store, receipt):
    return account.post("/subscription/verify", json={"store": store, "receipt": receipt})


def post_notification(client, signed_payload):
    return client.post(
        "/subscription/app-store-notifications", json={"signedPayload": signed_payload}
    )


def buy_from_app_store(account, app_store, **fields):
    subscription = app_store.create_subscription(**fields)
    receipt = app_store.sign_transaction(subscription)
    redeem_receipt(account, "app_store", receipt).raise_for_status()
    return subscription


def buy_from_google_play(account, google_play, **fields):
    subscription = google_play.create_subscription(**fields)
    redeem_receipt(account, "google_play", subscription.token).raise_for_status()
    return subscription


def get_tier(account):
    return account.get("/me").json()["tier"]


def get_subscription(account):
    return SubscriptionSummary.model_validate(account.get("/me").json()["subscription"])
