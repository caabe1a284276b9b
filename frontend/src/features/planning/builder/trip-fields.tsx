import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useGetDriverScoreQuery, type TripProposal } from "@/api/generated";
import { ScrollBody } from "@/components/screen";
import { DriverField } from "@/widgets/assignment/driver-field";
import { VehicleField } from "@/widgets/assignment/vehicle-field";

import { RequestsField } from "./requests-field";
import { StopsField } from "./stops-field";
import type { TripFormValues } from "./trip-form";
import { useScrollToField } from "./use-scroll-to-field";
import { getReservationPeriod, type TripForm } from "./use-trip-form";

type FieldName = keyof TripFormValues;

const ALL_FIELD_NAMES: FieldName[] = ["stops", "vehicle", "driver", "request_ids"];
const ASSIGNMENT_FIELD_NAMES: FieldName[] = ["vehicle", "driver"];

interface TripFieldsProps {
  tripId: string;
  form: TripForm;
  proposal: TripProposal;
  fixedRoute: ReactNode;
}

export function TripFields({ tripId, form, proposal, fixedRoute }: TripFieldsProps): ReactElement {
  const { values, errors, isSubmitting } = form;
  const period = getReservationPeriod(tripId, proposal);
  const scoreQuery = useGetDriverScoreQuery(values.driver ? { driverId: values.driver.id } : skipToken);
  const averageScore = scoreQuery.currentData?.average_score ?? null;
  const fieldNames = fixedRoute ? ASSIGNMENT_FIELD_NAMES : ALL_FIELD_NAMES;
  const { scrollRef, recordFieldLayout } = useScrollToField(
    isSubmitting ? undefined : fieldNames.find((name) => errors[name]),
  );

  const fieldByName: Record<FieldName, ReactElement> = {
    stops: (
      <StopsField
        stops={proposal.stops}
        onChange={form.setStops}
        canReset={values.stops.length > 0}
        isDisabled={form.isProposalStale}
        errorMessage={errors.stops?.message ?? proposal.error?.message}
      />
    ),
    vehicle: (
      <VehicleField
        requirements={{ ...period, passengerCount: proposal.passenger_count }}
        value={values.vehicle}
        onChange={form.setVehicle}
        errorMessage={errors.vehicle?.message}
      />
    ),
    driver: (
      <DriverField
        period={period}
        value={values.driver}
        onChange={form.setDriver}
        note={averageScore === null ? undefined : `score ${averageScore}`}
        errorMessage={errors.driver?.message}
      />
    ),
    request_ids: (
      <RequestsField
        requestIds={values.request_ids}
        proposedRequests={proposal.requests}
        onAdd={form.addRequest}
        onRemove={form.removeRequest}
        errorMessage={errors.request_ids?.message}
      />
    ),
  };

  return (
    <ScrollBody ref={scrollRef}>
      {fieldNames.map((name) => (
        <View key={name} onLayout={({ nativeEvent }) => recordFieldLayout(name, nativeEvent.layout)}>
          {fieldByName[name]}
        </View>
      ))}
      {fixedRoute}
    </ScrollBody>
  );
}
