"""The reasons for which a receipt grants no subscription."""

from curbsight.errors import ApiError, ErrorCode


class InvalidReceiptError(ApiError):
    """The receipt identifies no subscription of this app. A retry cannot succeed."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_RECEIPT, message)


class ReceiptInUseError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.RECEIPT_IN_USE, "The subscription belongs to another account.")


class PurchasePendingError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.PURCHASE_PENDING, "The store has not received the payment yet.")


class StoreUnavailableError(ApiError):
    """The store gave no usable response, so the receipt's validity is unknown."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.STORE_UNAVAILABLE, message)
