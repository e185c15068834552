import json
from copy import copy

from websockets.sync.client import connect

from dev.processes import run_worker
from tests.support.account import LOCATION
from tests.support.servers import run_api


def test_logs_hold_no_personal_data(account, settings, environment, mysql_proxy, capfd):
    worker_options = ["--pool", "solo", "--loglevel", "INFO"]
    with (
        run_worker("tests.faults.worker", worker_options, settings, environment),
        run_api(environment, app="curbsight.main:app", log_level="info") as (_process, client),
        connect(f"ws://{client.base_url.netloc.decode()}/scans/progress", proxy=None) as websocket,
    ):
        websocket.send(json.dumps({"token": account.token}))
        websocket.recv()
        client_address = "{}:{}".format(*websocket.local_address)
        release_account = copy(account)
        release_account.client = client
        release_account.create_scan(**LOCATION)
        release_account.get_usage()
        client.post("/auth/verify", json={"email": account.email, "code": "314159"})
        with mysql_proxy.simulate_outage():
            release_account.upload_scan(**LOCATION)

    log = "".join(capfd.readouterr())
    private_values = [account.email, account.token, "314159", client_address, "New_York"]
    assert '"POST /scans HTTP/1.1" 200' in log
    assert [value for value in [*private_values, *LOCATION.values()] if str(value) in log] == []
