import math

from chipmark_api.enums import Zone

ONE_FOOT_CM = 30.5
THREE_FEET_CM = 91.4


def calculate_zone(x_cm: int, y_cm: int) -> Zone:
    """Never returns Zone.HOLED: a holed shot has no offset."""
    distance_cm = math.hypot(x_cm, y_cm)
    if distance_cm <= ONE_FOOT_CM:
        return Zone.FT1
    if distance_cm <= THREE_FEET_CM:
        return Zone.FT3
    return Zone.OUT
