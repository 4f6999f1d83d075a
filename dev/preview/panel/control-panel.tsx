import type { ReactElement, ReactNode } from "react"

import appIcon from "@/assets/icons/icon-light.png"

import type { PreviewController } from "../controller"
import type { PreviewState, SharedCard } from "../store"
import type { Switches } from "../switches"
import { ActionButtons } from "./action-buttons"
import { FOCUS_SWITCHES, PHONE_SWITCHES, SOUND_SWITCHES, SwitchRows } from "./switch-rows"

const INPUT_DESCRIPTIONS: Record<Switches["input"], string> = {
  simulated:
    "A simulated player plays your part, with a few mistakes. Choose Real to play yourself.",
  accurate: "A simulated player plays your part without mistakes.",
  silence: "The microphone hears nothing.",
  real: "This computer’s microphone hears you. Wear headphones for the game.",
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="preview-section">
      <h2>{title}</h2>
      {children}
    </section>
  )
}

function SharedCardLink({ card }: { card: SharedCard | undefined }): ReactElement {
  if (card === undefined) return <span className="preview-detail">None yet</span>
  return (
    <a className="preview-card" href={card.dataUrl} download="sordino-card.png">
      <img src={card.dataUrl} alt="Last shared card" />
      Download, {card.widthPx} × {card.heightPx}
    </a>
  )
}

interface ControlPanelProps {
  controller: PreviewController
  state: PreviewState
}

export function ControlPanel({ controller, state }: ControlPanelProps): ReactElement {
  const rowProps = { switches: state.switches, onChange: controller.setSwitches }

  return (
    <>
      <header className="preview-header">
        <img src={appIcon.uri} alt="" />
        <div>
          <h1>Sordino preview</h1>
          <p className="preview-detail">The real app. These controls stand in for the phone.</p>
        </div>
      </header>

      <Section title="Sound">
        <SwitchRows definitions={SOUND_SWITCHES} {...rowProps} />
        <p className="preview-detail preview-note">{INPUT_DESCRIPTIONS[state.switches.input]}</p>
      </Section>

      <Section title="Focus mode">
        <SwitchRows definitions={FOCUS_SWITCHES} {...rowProps} />
        <div className="preview-row">
          <span>Do Not Disturb</span>
          <output className="preview-indicator" data-active={state.isDoNotDisturbOn}>
            {state.isDoNotDisturbOn ? "On" : "Off"}
          </output>
        </div>
      </Section>

      <Section title="Phone">
        <SwitchRows definitions={PHONE_SWITCHES} {...rowProps} />
        {state.lastSystemScreen !== undefined && (
          <div className="preview-row">
            <span>Last opened</span>
            <output>{state.lastSystemScreen.replaceAll("_", " ")}</output>
          </div>
        )}
        <div className="preview-row">
          <span>Shared card</span>
          <SharedCardLink card={state.lastSharedCard} />
        </div>
      </Section>

      <ActionButtons controller={controller} />
    </>
  )
}
