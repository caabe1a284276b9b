"""The fictional company's sites, vehicles and staff."""

from siteway.fleet.models import VehicleType

NORTH_HUB = "North Hub"
HARBOUR_HUB = "Harbour Hub"
EAST_HUB = "East Hub"

# Columns: name, latitude, longitude, hub
LOCATION_ROWS = [
    ("North Camp", 4.8921, 7.0214, NORTH_HUB),
    ("Head Office", 4.8472, 7.0368, NORTH_HUB),
    ("Processing Plant", 4.9534, 7.0712, NORTH_HUB),
    ("Clinic", 4.8655, 6.9931, NORTH_HUB),
    ("Workshop", 4.8233, 7.0655, NORTH_HUB),
    ("Airstrip", 4.9812, 6.9688, NORTH_HUB),
    ("Jetty 2", 4.7794, 7.0146, NORTH_HUB),
    ("Main Store", 4.8349, 7.0937, NORTH_HUB),
    ("Pipe Yard", 4.8016, 7.0788, NORTH_HUB),
    ("Tank Farm", 4.7611, 7.1043, HARBOUR_HUB),
    ("Harbour Gate", 4.7236, 7.1512, HARBOUR_HUB),
    ("Marine Base", 4.7452, 7.0571, HARBOUR_HUB),
    ("East Camp", 4.8784, 7.1733, EAST_HUB),
    ("Gas Terminal", 4.8391, 7.2264, EAST_HUB),
    ("Training Centre", 4.9127, 7.1409, EAST_HUB),
]

# Columns: plate, type, seat_count, payload_kg, hub
VEHICLE_ROWS = [
    ("KT 482 VN", VehicleType.VAN, 8, 900, NORTH_HUB),
    ("KT 117 VN", VehicleType.VAN, 6, 800, NORTH_HUB),
    ("KT 236 VN", VehicleType.VAN, 8, 900, NORTH_HUB),
    ("KT 903 BS", VehicleType.BUS, 14, 1200, NORTH_HUB),
    ("KT 551 BS", VehicleType.BUS, 22, 1500, NORTH_HUB),
    ("KT 714 BS", VehicleType.BUS, 30, 1800, NORTH_HUB),
    ("KT 308 CR", VehicleType.CAR, 4, 300, NORTH_HUB),
    ("KT 425 CR", VehicleType.CAR, 4, 300, NORTH_HUB),
    ("KT 260 TK", VehicleType.TRUCK, 2, 9000, NORTH_HUB),
    ("KT 671 TK", VehicleType.TRUCK, 2, 12000, NORTH_HUB),
    ("KT 845 TK", VehicleType.TRUCK, 2, 5000, NORTH_HUB),
    ("KT 152 TK", VehicleType.TRUCK, 2, 18000, NORTH_HUB),
    ("KT 775 VN", VehicleType.VAN, 8, 900, HARBOUR_HUB),
    ("KT 594 VN", VehicleType.VAN, 6, 800, HARBOUR_HUB),
    ("KT 128 BS", VehicleType.BUS, 22, 1500, HARBOUR_HUB),
    ("KT 642 CR", VehicleType.CAR, 4, 300, HARBOUR_HUB),
    ("KT 387 TK", VehicleType.TRUCK, 2, 12000, HARBOUR_HUB),
    ("KT 916 TK", VehicleType.TRUCK, 2, 7500, HARBOUR_HUB),
    ("KT 463 VN", VehicleType.VAN, 8, 900, EAST_HUB),
    ("KT 809 VN", VehicleType.VAN, 6, 800, EAST_HUB),
    ("KT 330 BS", VehicleType.BUS, 14, 1200, EAST_HUB),
    ("KT 271 CR", VehicleType.CAR, 4, 300, EAST_HUB),
    ("KT 019 TK", VehicleType.TRUCK, 2, 9000, EAST_HUB),
    ("KT 538 TK", VehicleType.TRUCK, 2, 5000, EAST_HUB),
]

SHUTTLE_DRIVER_NAMES_BY_HUB = {
    NORTH_HUB: ["Joseph Kamau", "Nadia Rahman", "Peter Mensah", "Fatima Yusuf", "Daniel Eze", "Rosa Alvarez"],
    HARBOUR_HUB: ["Kofi Boateng", "Elena Marin", "Ibrahim Sule"],
    EAST_HUB: ["Tunde Bakare", "Sara Haddad", "Victor Nwosu"],
}

TRUCK_DRIVER_NAMES_BY_HUB = {
    NORTH_HUB: ["Musa Danjuma", "Pavel Novak", "Blessing Udo"],
    HARBOUR_HUB: ["Emeka Obi", "Jonas Berg"],
    EAST_HUB: ["Yaw Asante", "Marta Kowalska"],
}

EMPLOYEE_FIRST_NAMES = [
    "Lena",
    "Ravi",
    "Tomás",
    "Mei",
    "Chidi",
    "Aisha",
    "Omar",
    "Ngozi",
    "Felix",
    "Zainab",
    "Kwame",
]
EMPLOYEE_LAST_NAMES = ["Fischer", "Menon", "Silva", "Tanaka", "Okafor", "Lawal", "Farouk", "Ibe", "Larsen"]
