"""Groups items that are linked directly or through other items."""

from collections.abc import Callable, Iterable
from typing import TypeVar

Item = TypeVar("Item")


def cluster_items(
    items: Iterable[Item], is_linked: Callable[[Item, Item], bool]
) -> list[list[Item]]:
    clusters: list[list[Item]] = []
    for item in items:
        merged, separate = [item], []
        for cluster in clusters:
            if any(is_linked(item, member) for member in cluster):
                merged += cluster
            else:
                separate.append(cluster)
        clusters = [*separate, merged]
    return clusters
