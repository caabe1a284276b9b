"""The company's recurring runs. Passengers board at each location of a route but the last, all in one hub."""

from datetime import time
from typing import NamedTuple


class RecurringRun(NamedTuple):
    start_time: time
    route: list[str]
    weekday_probability: float
    # The test logins of a regular passenger and of the usual driver.
    passenger_login: str = ""
    driver_login: str = ""


RECURRING_RUNS = [
    RecurringRun(time(5, 45), ["North Camp", "Processing Plant"], 1),
    RecurringRun(time(6), ["East Camp", "Gas Terminal"], 0.95),
    RecurringRun(time(6, 15), ["Marine Base", "Tank Farm", "Harbour Gate"], 0.95),
    RecurringRun(time(6, 30), ["North Camp", "Head Office", "Jetty 2"], 0.9),
    RecurringRun(time(7, 15), ["Clinic", "Head Office", "Workshop"], 0.7, "multirole"),
    RecurringRun(time(7, 30), ["North Camp", "Head Office"], 0.95, "employee", "driver"),
    RecurringRun(time(8), ["East Camp", "Training Centre"], 0.55),
    RecurringRun(time(8, 30), ["Harbour Gate", "Tank Farm", "Head Office"], 0.5),
    RecurringRun(time(9, 30), ["Airstrip", "North Camp"], 0.55),
    RecurringRun(time(11), ["Workshop", "Main Store", "Pipe Yard"], 0.4),
    RecurringRun(time(12, 30), ["Clinic", "Head Office", "Jetty 2"], 0.6, "employee", "driver"),
    RecurringRun(time(13, 30), ["Tank Farm", "Marine Base", "Jetty 2"], 0.5),
    RecurringRun(time(14), ["Head Office", "North Camp", "Airstrip"], 0.5),
    RecurringRun(time(16), ["Training Centre", "Head Office"], 0.45),
    RecurringRun(time(16, 45), ["Jetty 2", "Head Office", "Clinic"], 0.8, "multirole"),
    RecurringRun(time(17, 30), ["Workshop", "Head Office", "North Camp"], 0.9, "employee", "driver"),
    RecurringRun(time(17, 45), ["Harbour Gate", "Tank Farm", "Marine Base"], 0.95),
    RecurringRun(time(18, 15), ["Gas Terminal", "East Camp"], 0.95),
    RecurringRun(time(18, 15), ["Processing Plant", "North Camp"], 1),
    RecurringRun(time(21, 30), ["Clinic", "North Camp", "Processing Plant"], 0.45),
]

# Scales each run's probability, from Monday to Sunday.
DEMAND_BY_WEEKDAY = [1.15, 1, 1, 1.05, 0.95, 0.5, 0.35]

CANCELLATION_REASONS = ["", "", "My shift moved", "Travelling with a colleague", "The meeting was called off"]
