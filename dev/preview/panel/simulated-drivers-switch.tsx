import { useEffect, useState, type ReactElement } from "react";

import { formatCount } from "@/utils/format-text";

import { advanceRunningTrips, startNextTrip } from "../simulation/simulated-drivers";

const STORAGE_KEY = "siteway-preview-simulated-drivers";
const STEP_INTERVAL_MS = 5000;

/** Lets someone who is signed in as an employee or a planner watch live tracking without a second phone. */
export function SimulatedDriversSwitch(): ReactElement {
  const [isEnabled, setIsEnabled] = useState(() => sessionStorage.getItem(STORAGE_KEY) === "true");
  const [statusMessage, setStatusMessage] = useState("");
  const [startErrorMessage, setStartErrorMessage] = useState("");

  useEffect(() => {
    if (!isEnabled) return;
    let isStopped = false;
    async function runSteps(): Promise<void> {
      while (!isStopped) {
        setStatusMessage(await advanceRunningTrips().then((count) => `Driving ${formatCount(count, "trip")}`, String));
        await new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS));
      }
    }
    void runSteps();
    return () => {
      isStopped = true;
    };
  }, [isEnabled]);

  function toggleSimulation(isChecked: boolean): void {
    sessionStorage.setItem(STORAGE_KEY, String(isChecked));
    setIsEnabled(isChecked);
    setStartErrorMessage("");
    if (isChecked) startNextTrip().catch((error: unknown) => setStartErrorMessage(String(error)));
  }

  return (
    <>
      <label>
        <input type="checkbox" checked={isEnabled} onChange={(event) => toggleSimulation(event.target.checked)} />{" "}
        Simulate the drivers
      </label>
      <small style={{ maxWidth: 260 }}>
        {isEnabled ? statusMessage : "Starts the driver login's next trip, and drives every running trip to its end."}
        <br />
        {startErrorMessage}
      </small>
    </>
  );
}
