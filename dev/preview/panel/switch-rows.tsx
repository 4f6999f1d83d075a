import type { ReactElement } from "react"

import type { Switches } from "../switches"

type SwitchName = Exclude<keyof Switches, "ensembleUrl" | "panel">

type SwitchDefinition = {
  [Name in SwitchName]: { name: Name; title: string; labels: Record<Switches[Name], string> }
}[SwitchName]

const ACCESS_LABELS = { granted: "Allowed", undetermined: "Ask", denied: "Denied", missing: "None" }

export const SOUND_SWITCHES: SwitchDefinition[] = [
  {
    name: "headphones",
    title: "Headphones",
    labels: { wired: "Wired", bluetooth: "Bluetooth", off: "Off" },
  },
  { name: "microphone", title: "Microphone", labels: ACCESS_LABELS },
  {
    name: "input",
    title: "Input",
    labels: { simulated: "Simulated", accurate: "Accurate", silence: "Silence", real: "Real" },
  },
]

export const FOCUS_SWITCHES: SwitchDefinition[] = [
  { name: "os", title: "Platform", labels: { ios: "iOS", android: "Android" } },
  { name: "focusTrigger", title: "Trigger", labels: { succeeds: "Succeeds", fails: "Fails" } },
]

export const PHONE_SWITCHES: SwitchDefinition[] = [
  {
    name: "orientation",
    title: "Orientation",
    labels: { portrait: "Portrait", landscape: "Landscape" },
  },
  { name: "camera", title: "Camera", labels: ACCESS_LABELS },
]

interface SwitchRowsProps {
  definitions: SwitchDefinition[]
  switches: Switches
  onChange: (changes: Partial<Switches>) => void
}

export function SwitchRows({ definitions, switches, onChange }: SwitchRowsProps): ReactElement[] {
  return definitions.map(({ name, title, labels }) => (
    <div key={name} className="preview-row">
      <span>{title}</span>
      <div className="preview-segments" role="radiogroup" aria-label={title}>
        {Object.entries(labels).map(([value, label]) => (
          <label key={value} title={`?${name}=${value}`}>
            <input
              type="radio"
              name={name}
              checked={switches[name] === value}
              onChange={() => onChange({ [name]: value })}
            />
            {label}
          </label>
        ))}
      </div>
    </div>
  ))
}
