"""Keeps client IP addresses and query strings out of uvicorn's request lines."""

import logging

# How uvicorn's HTTP and WebSocket request lines start. The first argument is the client address.
REQUEST_LINE_PREFIX = '%s - "'


def redact_access_log() -> None:
    # uvicorn logs WebSocket handshakes through its error logger.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(_redact_request_line)


def _redact_request_line(record: logging.LogRecord) -> bool:
    if str(record.msg).startswith(REQUEST_LINE_PREFIX) and isinstance(record.args, tuple):
        record.args = ("-", *map(_remove_query_string, record.args[1:]))
    return True


def _remove_query_string(argument: object) -> object:
    return argument.partition("?")[0] if isinstance(argument, str) else argument
