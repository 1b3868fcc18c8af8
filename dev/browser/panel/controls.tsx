import type { ReactNode } from 'react';

/** Runs `task` with the panel disabled, and shows its failure. */
export type RunTask = (task: () => Promise<void>) => void;

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface PanelSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function PanelSwitch({ label, isOn, onChange }: PanelSwitchProps) {
  return (
    <label className="panel-switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
