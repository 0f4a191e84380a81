"""Picks the variant of the sample artwork whose hue is nearest to an artist's colour."""

import colorsys
from functools import cache

HUE_DEGREES_BY_VARIANT = {1: 335, 2: 265, 3: 230, 4: 15, 5: 140}
MUTED_VARIANT = 6
MINIMUM_SATURATION = 0.5
VARIANT_COUNT = 6


@cache
def choose_artwork_variant(color: str) -> int:
    hue, saturation, _ = colorsys.rgb_to_hsv(*bytes.fromhex(color.removeprefix("#")))
    if saturation < MINIMUM_SATURATION:
        return MUTED_VARIANT

    def get_hue_distance(variant: int) -> float:
        difference = abs(HUE_DEGREES_BY_VARIANT[variant] - hue * 360)
        return min(difference, 360 - difference)

    return min(HUE_DEGREES_BY_VARIANT, key=get_hue_distance)
