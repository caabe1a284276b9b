"""The work around the time of seeding. Each time is in minutes from then."""

from typing import NamedTuple


class RequestRow(NamedTuple):
    minutes: int
    pickup_name: str
    dropoff_name: str
    passenger_count: int = 1
    note: str = ""
    # The test login of the requestor. Any other employee books a row without one.
    login: str = ""


class TripRow(NamedTuple):
    plate: str
    driver_name: str
    requests: list[RequestRow]


QUEUE_ROWS = [
    RequestRow(20, "Jetty 2", "Workshop"),
    RequestRow(80, "North Camp", "Jetty 2", 3, "2 tool bags"),
    RequestRow(80, "North Camp", "Jetty 2", 2),
    RequestRow(95, "Head Office", "Jetty 2", 3),
    RequestRow(125, "Clinic", "Workshop"),
    RequestRow(125, "Clinic", "Head Office", 1, "On crutches, front seat please"),
    RequestRow(135, "Head Office", "Workshop", 2),
    RequestRow(140, "Head Office", "Main Store"),
    RequestRow(200, "Jetty 2", "North Camp", 4, "Crew change, with luggage"),
    RequestRow(205, "Jetty 2", "Head Office", 2),
    RequestRow(220, "Head Office", "North Camp"),
    RequestRow(230, "North Camp", "Airstrip", 2, "We have a flight to catch"),
    RequestRow(300, "Processing Plant", "North Camp", login="employee"),
    RequestRow(305, "Processing Plant", "North Camp", 2),
    RequestRow(90, "Marine Base", "Harbour Gate", 2),
    RequestRow(100, "Tank Farm", "Harbour Gate"),
    RequestRow(180, "Harbour Gate", "Head Office", 3, "Visitors with day passes"),
    RequestRow(110, "East Camp", "Gas Terminal", 4),
    RequestRow(115, "East Camp", "Gas Terminal"),
    RequestRow(240, "Training Centre", "East Camp", 2),
]

# These times are in minutes from the start of tomorrow.
TOMORROW_QUEUE_ROWS = [
    RequestRow(6 * 60 + 30, "North Camp", "Processing Plant", 3),
    RequestRow(6 * 60 + 30, "North Camp", "Processing Plant"),
    RequestRow(7 * 60 + 30, "North Camp", "Head Office", 2),
    RequestRow(9 * 60 + 30, "Airstrip", "Head Office", 2, "Arriving on the first flight"),
    RequestRow(17 * 60 + 30, "Workshop", "North Camp"),
]

ASSIGNED_TRIP_ROWS = [
    TripRow(
        "KT 482 VN",
        "Samuel Adeyemi",
        [
            RequestRow(20, "North Camp", "Processing Plant", login="employee"),
            RequestRow(20, "North Camp", "Processing Plant", 2),
            RequestRow(35, "Head Office", "Processing Plant", 2, "Waiting at gate B"),
            RequestRow(35, "Head Office", "Processing Plant"),
        ],
    ),
    TripRow("KT 482 VN", "Samuel Adeyemi", [RequestRow(120, "Clinic", "Jetty 2", 2)]),
    TripRow(
        "KT 482 VN",
        "Samuel Adeyemi",
        [
            RequestRow(180, "Workshop", "North Camp", 3),
            RequestRow(180, "Workshop", "Clinic"),
            RequestRow(190, "Head Office", "North Camp", 2),
        ],
    ),
    TripRow(
        "KT 551 BS",
        "Fatima Yusuf",
        [RequestRow(110, "Airstrip", "North Camp", 6, "Crew change"), RequestRow(110, "Airstrip", "North Camp", 5)],
    ),
]

# Each has left its first stop and is on the way to its second.
RUNNING_TRIP_ROWS = [
    TripRow(
        "KT 236 VN",
        "Peter Mensah",
        [
            RequestRow(-10, "Airstrip", "Head Office", 3),
            RequestRow(15, "North Camp", "Head Office", login="multirole"),
        ],
    ),
    TripRow("KT 308 CR", "Nadia Rahman", [RequestRow(-10, "Clinic", "Jetty 2", 2)]),
    TripRow(
        "KT 903 BS",
        "Joseph Kamau",
        [RequestRow(-15, "Main Store", "Processing Plant", 5), RequestRow(-15, "Main Store", "Processing Plant", 4)],
    ),
]
