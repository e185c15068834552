from dev.processes import run_module
from tests.support.servers import (
    LOOPBACK_HOST,
    TIMEOUT_SECONDS,
    find_free_port,
    is_port_open,
    wait_until,
)


def test_sigterm_stops_the_development_server():
    port = find_free_port()
    environment = {"CURBSIGHT_DEV_HOST": LOOPBACK_HOST, "CURBSIGHT_DEV_PORT": str(port)}
    with run_module(["dev", "--temporary"], environment) as process:
        wait_until(lambda: is_port_open(port))

        process.terminate()

        assert process.wait(TIMEOUT_SECONDS) == 0
    assert not is_port_open(port)
