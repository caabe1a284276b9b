import type { ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { Button, type ButtonProps } from "@/components/button";
import { useShowToast } from "@/components/toast";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAppDispatch } from "@/hooks/use-store";
import { getUserMessage } from "@/utils/user-message";

import type { TripAction } from "../state/trip-actions";
import { recordTripActions } from "../state/trip-thunks";

interface RecordButtonProps extends Omit<ButtonProps, "onPress"> {
  trip: Trip;
  actions: TripAction[];
}

/** Records `actions` without asking for confirmation. */
export function RecordButton({ trip, actions, ...buttonProps }: RecordButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { runAction, isRunning } = useAsyncAction(() =>
    dispatch(recordTripActions(trip, actions)).catch((error: unknown) =>
      showToast({ tone: "danger", icon: "alert-circle", title: "Not saved", message: getUserMessage(error) }),
    ),
  );
  return <Button {...buttonProps} isLoading={isRunning} onPress={runAction} />;
}
