export { DriverTripRoute as default } from "@/features/driving/trip/driver-trip-screen";
