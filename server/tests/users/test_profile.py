import pytest

from curbsight.signs.rule import Rule, RuleKind
from tests.support.responses import get_error


def save_permit_zones(account, permit_zones):
    return account.patch("/me", json={"permitZones": permit_zones})


def test_new_account_is_free_and_has_no_permits(account):
    profile = account.get("/me").json()

    assert (profile["tier"], profile["subscription"], profile["permitZones"]) == ("free", None, [])


def test_permit_zones_are_saved_trimmed_in_upper_case_without_repeats(account):
    save_permit_zones(account, [" s ", "12a", "S"])

    assert account.get("/me").json()["permitZones"] == ["S", "12A"]


def test_permit_zones_can_be_cleared(account):
    save_permit_zones(account, ["S"])

    assert save_permit_zones(account, []).json()["permitZones"] == []


@pytest.mark.parametrize("permit_zones", [[" "], ["S" * 21], [str(zone) for zone in range(21)]])
def test_invalid_permit_zones_are_refused(account, permit_zones):
    response = save_permit_zones(account, permit_zones)

    assert get_error(response) == (422, "invalid_request", "permitZones")


def test_saved_permit_applies_to_later_scans_only(account, sign_reader):
    sign_reader.set_rules(Rule(kind=RuleKind.PERMIT, permit_zones=("S",)))
    earlier_scan = account.create_scan()

    save_permit_zones(account, ["S"])

    assert account.create_scan()["verdict"] == "yes"
    assert account.get_scan(earlier_scan["id"])["verdict"] == "no"
