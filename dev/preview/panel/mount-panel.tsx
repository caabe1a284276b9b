import { useState, type CSSProperties, type ReactElement } from "react";
import { createRoot } from "react-dom/client";

import { signIn, signOut } from "@/features/auth/session-thunks";
import { useAsyncAction } from "@/hooks/use-async-action";
import type { AppStore } from "@/shell/store";

import accounts from "../../accounts.json";
import type { ApiFault } from "../../api-faults";
import { getPreviewSettings, updatePreviewSettings, type PreviewSettings } from "../preview-settings";
import { SimulatedDriversSwitch } from "./simulated-drivers-switch";

const LABEL_BY_FAULT: Record<ApiFault, string> = {
  none: "Answers normally",
  "403": "Refuses every call (403)",
  "422": "Refuses every save (422)",
  timeout: "Times out",
  offline: "Offline",
};

const SWITCHES = [
  { name: "isLocationDenied", label: "Location permission denied" },
  { name: "isCameraDenied", label: "Camera permission denied" },
  { name: "isMapFailing", label: "Map fails to load" },
] as const;

function Panel({ store }: { store: AppStore }): ReactElement {
  const [settings, setSettings] = useState(getPreviewSettings);
  const { runAction: switchAccount, errorMessage } = useAsyncAction(async (email: string, password: string) => {
    await store.dispatch(signOut());
    await store.dispatch(signIn({ email, password }));
  });

  function changeSettings(changes: Partial<PreviewSettings>): void {
    updatePreviewSettings(changes);
    setSettings(getPreviewSettings());
  }

  return (
    <details style={styles.panel}>
      <summary style={styles.summary}>Dev</summary>
      <div style={styles.content}>
        <strong>Sign in as (each browser tab is its own phone)</strong>
        {accounts.map(({ email, password, name }) => (
          <button key={email} style={styles.account} onClick={() => switchAccount(email, password)}>
            {email.split("@")[0]} · {name}
          </button>
        ))}
        {errorMessage}
        <strong>Live tracking</strong>
        <SimulatedDriversSwitch />
        <strong>Server</strong>
        <select
          value={settings.apiFault}
          onChange={(event) => changeSettings({ apiFault: event.target.value as ApiFault })}
        >
          {Object.entries(LABEL_BY_FAULT).map(([fault, label]) => (
            <option key={fault} value={fault}>
              {label}
            </option>
          ))}
        </select>
        <strong>Phone</strong>
        {SWITCHES.map(({ name, label }) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={settings[name]}
              onChange={(event) => changeSettings({ [name]: event.target.checked })}
            />{" "}
            {label}
          </label>
        ))}
      </div>
    </details>
  );
}

/** Adds the development panel beside the app's own root. */
export function mountPanel(store: AppStore): void {
  createRoot(document.body.appendChild(document.createElement("aside"))).render(<Panel store={store} />);
}

const styles = {
  panel: {
    position: "fixed",
    right: 0,
    top: "12%",
    maxHeight: "80%",
    overflow: "auto",
    zIndex: 10_000,
    borderRadius: "8px 0 0 8px",
    background: "#2A2D44",
    color: "white",
    colorScheme: "dark",
    font: "13px system-ui",
  },
  summary: { padding: 6, cursor: "pointer" },
  content: { display: "grid", gap: 6, padding: 10 },
  account: { textAlign: "left", cursor: "pointer" },
} satisfies Record<string, CSSProperties>;
