/** A CommuteRequest, and so a TripPassenger, can be for several people. */
export function countPassengers(bookings: { passenger_count: number }[]): number {
  return bookings.reduce((total, booking) => total + booking.passenger_count, 0);
}
