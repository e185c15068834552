def get_error(response):
    """Return the status, code and field of an error response."""
    body = response.json()
    return response.status_code, body["code"], body["field"]
